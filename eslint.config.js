const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['storage', 'services', 'print'],
  ['theme'],
  ['domain'],
];

const getLayerPaths = (layerNames) => layerNames.map((name) => `./frontend/${name}`);

const layerZones = LAYERS.slice(1).map((layerNames, index) => ({
  target: getLayerPaths(layerNames),
  from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point one way: screens, stores, storage and services, domain.',
}));

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

// Metro does not tree-shake, so importing these package indexes bundles the whole package.
const PACKAGE_INDEXES = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito'].map(
  (name) => ({ name, message: 'Import the subpath of the module that you use.' }),
);

const JEST_FILES = ['**/*.test.js', 'frontend/test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'backend/', 'frontend/services/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['frontend/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, { target: './frontend', from: ['./dev', './frontend/test'] }],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  {
    files: ['frontend/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_INDEXES, patterns: ['react*', '@react*', 'expo*', 'zustand', 'axios'] },
      ],
    },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'dev/{scripts,server}/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
]);
