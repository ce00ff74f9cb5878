const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_FILES = ['index.ts', '{app,components,constants,hooks,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** From top to bottom. A layer may import only itself and the layers below it. */
const LAYERS = [
  { files: ['app/**'], importPattern: 'app' },
  { files: ['components/**'], importPattern: 'components/(?!ui/|chart/)[^/]+' },
  { files: ['components/{ui,chart}/**'], importPattern: 'components/(ui|chart)', isStoreBanned: true },
  { files: ['hooks/**'], importPattern: 'hooks' },
  { files: ['lib/{native,store}/**'], importPattern: 'lib/store' },
  {
    files: ['lib/{backup,csv,lock,reminder}/**'],
    importPattern: 'lib/(backup|csv|lock|reminder)',
    isPure: true,
  },
  { files: ['lib/format/**'], importPattern: 'lib/format', isPure: true },
  { files: ['lib/domain/**'], importPattern: 'lib/domain', isPure: true },
  { files: ['lib/*.ts'], importPattern: 'lib' },
  { files: ['constants/**'], importPattern: 'constants' },
];

const layerConfigs = LAYERS.map(({ files, isStoreBanned, isPure }, layerIndex) => {
  const higherLayers = LAYERS.slice(0, layerIndex).map((layer) => layer.importPattern);
  const patterns = [
    { regex: '^\\.\\./', message: 'Import other directories through "@/".' },
    {
      regex: `^@/(${['dev', 'test', 'e2e', 'bench', 'lib/native', ...higherLayers].join('|')})/`,
      message: 'Imports point down the layer list in docs/architecture.md.',
    },
    { regex: '^@expo/vector-icons$', message: 'Import "@expo/vector-icons/Ionicons" to bundle one font.' },
    { regex: '^date-fns$', message: 'Import "date-fns/<function>" to bundle one function.' },
    isStoreBanned && {
      regex: '^(react-redux|@/lib/store/|@/hooks/use(Store|Save))',
      message: 'Primitives have no store access.',
    },
    isPure && { regex: '^(react|expo)', message: 'This layer must be importable in plain Node.' },
  ].filter(Boolean);
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

const HERMES_MESSAGE = 'Hermes does not support this on every platform.';
const MISSING_INTL_MEMBERS = [
  'PluralRules',
  'DisplayNames',
  'ListFormat',
  'RelativeTimeFormat',
  'supportedValuesOf',
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  expoConfig,
  {
    // The type checker already verifies imports; these rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app is offline.' })),
        { name: 'parseFloat', message: 'Use parseAmount.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        { object: 'Number', property: 'parseFloat', message: 'Use parseAmount.' },
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        {
          selector: 'ImportDeclaration[source.value="react-native"] > [imported.name=/^(Alert|Modal)$/]',
          message: 'Native dialogs draw above the lock screen. Use useDialogs.',
        },
      ],
    },
  },
  ...layerConfigs,
]);
