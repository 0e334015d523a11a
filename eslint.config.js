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

// Node and Chromium have all of these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not provide it, so it throws on a phone.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['global', 'globalThis', 'window'].map((object) => ({ object, property: 'crypto' })),
];

const LETTER_PATTERN = String.raw`/\p{L}/u`;
const TEXT_LITERAL = `:matches(Literal[raw=/^['"]/][value=${LETTER_PATTERN}], TemplateLiteral:has(> TemplateElement[value.cooked=${LETTER_PATTERN}]))`;
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/(label|title|message|^hint|accessibilityHint|placeholder|^error|^alt)$/i][name.name!="enterKeyHint"]';
const TEXT_CONTAINER = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const UNTRANSLATED_TEXT_SELECTORS = [
  `JSXText[value=${LETTER_PATTERN}]`,
  `${TEXT_ATTRIBUTE} > ${TEXT_LITERAL}`,
  `${TEXT_CONTAINER} > ${TEXT_LITERAL}`,
  `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression, BinaryExpression[operator="+"]) > ${TEXT_LITERAL}`,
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
  {
    files: [...APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`), ...APP_ENTRY_FILES],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['{components,contexts,navigation,screens}/**/*.tsx', 'App.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNTRANSLATED_TEXT_SELECTORS.map((selector) => ({ selector, message: 'Move this text to locales/.' })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
