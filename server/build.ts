import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

// The contract is TypeScript source, so it is bundled. Other packages load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  // Keeps each dynamic import lazy, so the codecs take no memory until an upload needs them.
  splitting: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@stillpond/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
});
