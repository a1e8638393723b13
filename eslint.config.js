const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'db', 'lib'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const missingHermesApis = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const dateFnsRootImport = {
  name: 'date-fns',
  message: 'Import by subpath, such as date-fns/addDays.',
};

const nativePressableImport = {
  name: 'react-native',
  importNames: ['Pressable'],
  message: 'Use components/ui/buttons/Pressable, which guards against double taps.',
};

const routerFocusImport = {
  name: 'expo-router',
  importNames: ['useIsFocused'],
  message: 'Use useIsScreenFocused, which also works outside the router.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/ios',
    '**/android',
    'src/db/migrations',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e', './bench', './scripts'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'process',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        { paths: [dateFnsRootImport, nativePressableImport, routerFocusImport] },
      ],
      'no-restricted-properties': ['error', ...missingHermesApis],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    // React Compiler silently skips a function with one of these, which then loses its memoization.
    files: ['src/{app,components,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react-hooks/hooks': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['src/{lib,db,stores}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [dateFnsRootImport],
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer must load in plain Node.' }],
        },
      ],
    },
  },
  {
    files: ['src/components/ui/buttons/Pressable.tsx', 'src/components/shell/screen-layout.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
