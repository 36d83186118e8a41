import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

const [outputFile = 'dist/main.js'] = process.argv.slice(2);

// The contract is TypeScript source, so it is bundled. Other packages load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: outputFile,
  bundle: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@stillpond/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
});
