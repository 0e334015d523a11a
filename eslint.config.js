const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// Each layer may import only from the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'hooks', 'contexts', 'lib', 'domain'];
const APP_DIRECTORIES = [...APP_LAYERS, 'components', 'constants', 'locales'];
const APP_ENTRY_FILES = ['index.ts', 'App.tsx', 'deviceServices.ts', 'i18n.ts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: APP_LAYERS.slice(0, index + 1) })),
  { target: ['lib', 'domain'], from: 'components' },
  { target: 'components', from: ['navigation', 'screens', 'hooks', 'lib/sync', 'lib/session'] },
  { target: 'components', from: 'contexts', except: ['ThemeContext.tsx', 'ServicesContext.tsx'] },
  { target: 'server', from: APP_DIRECTORIES.filter((directory) => !['domain', 'locales'].includes(directory)) },
  { target: [...APP_DIRECTORIES, ...APP_ENTRY_FILES], from: 'server' },
  { target: [...APP_DIRECTORIES, ...APP_ENTRY_FILES, 'server'], from: ['dev', 'test', 'bench', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    // TypeScript and the bundler already check these, and they parse every dependency to do it.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Test fixtures must destructure their first parameter, even when they use nothing from it.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
