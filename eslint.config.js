const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

// Imports run one way: a layer imports from its own row and the rows below it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'store', 'sync', 'hooks', 'export', 'widget'],
  ['api', 'services', 'theme', 'i18n'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `./src/${name}`),
  message: 'Import from the same layer or a lower one; see docs/architecture.md.',
}));

const standInZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './src/testing'],
  message: 'Production code must not import stand-ins.',
};

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({
  ...entry,
  message: 'Hermes does not implement it on every platform.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'build',
    'ios',
    'android',
    'src/api/schema.gen.ts',
  ]),
  expoConfig,
  {
    // The type checker verifies imports; these rules repeat that work slowly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, standInZone] }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': [
        'error',
        'Iterator',
        'window',
        'document',
        'localStorage',
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/sync/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['jest.setup*.js'],
    languageOptions: { globals: { afterEach: 'readonly', jest: 'readonly' } },
  },
]);
