import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** The workspaces that each workspace must not import. */
const FORBIDDEN_WORKSPACES = {
  contract: ['app', 'server', 'admin', 'dev', 'test'],
  app: ['server', 'admin', 'dev', 'test'],
  server: ['app', 'admin', 'dev', 'test'],
  admin: ['app', 'server', 'dev', 'test'],
  dev: ['test'],
};

/** The app's layers, lowest first. A layer imports only from itself and from lower layers. */
const APP_LAYERS = [
  ['configs', 'constants', 'locales', 'types', 'utils'],
  ['services'],
  ['stores'],
  ['contexts', 'hooks'],
  ['components'],
  ['screens'],
  ['navigations'],
].map((directories) => directories.map((directory) => `./app/${directory}`));

const workspaceZones = Object.entries(FORBIDDEN_WORKSPACES).map(([workspace, forbidden]) => ({
  target: `./${workspace}`,
  from: forbidden.map((name) => `./${name}`),
}));

const appLayerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(index + 1).flat(),
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/test-results',
    '{app,dev}/{android,ios}',
    'dev/.data',
    'server/src/platform/database/schema.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  tseslint.configs.stylisticTypeChecked,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...appLayerZones] },
      ],
    },
  },
  Object.keys(FORBIDDEN_WORKSPACES).map((workspace) => ({
    files: [`${workspace}/**`],
    languageOptions: {
      parserOptions: {
        project: `${workspace}/tsconfig*.json`,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  })),
  {
    files: ['{app,admin,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Console output bypasses the allowlists that keep user text out of logs.
    files: ['{app,admin,contract,server}/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs,mts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
