const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/store',
  'src/theme',
  'src/services',
  'src/db',
  'src/utils',
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: 'src/device', message: 'The device is handed in by an entry point.' },
  { target: 'src/device', from: LAYERS.slice(0, -1) },
  { target: ['index.js', 'app', 'src'], from: ['dev', 'test', 'bench'] },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
      curly: ['error', 'multi-line'],
    },
  },
  {
    files: ['src/{services,db,utils}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    // These pass under Node and in the preview, but Hermes lacks them.
    files: ['app/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'crypto',
        'Buffer',
        'Blob',
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
        })),
        ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted'].map((property) => ({ property })),
      ],
    },
  },
  {
    files: ['**/*.config.js', '{plugins,scripts,bench,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    ...jest.configs['flat/recommended'],
    files: ['test/**'],
    ignores: ['test/e2e/**'],
  },
]);
