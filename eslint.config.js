const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEVELOPMENT_IMPORTS = { regex: '(^|/)(dev|test|bench)/', message: 'src/ must not import development code.' };
const DEVICE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'expo-application',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-local-authentication',
    'expo-localization',
    'expo-screen-capture',
    'expo-sharing',
    'expo-splash-screen',
    'react-native-view-shot',
  ],
  message: 'Only src/services/device/ imports a library that does device I/O.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react|@/(components|screens|hooks|store|navigation|services))',
  message: 'domain/, storage/ and backup/ must not depend on React, React Native, Expo or a higher layer.',
};
const NATIVE_OVERLAY_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: 'Alert and Modal draw above the lock screen. Use Sheet or useConfirmation.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_INTL_PROPERTIES = [
  'Segmenter',
  'RelativeTimeFormat',
  'PluralRules',
  'DurationFormat',
  'DisplayNames',
  'ListFormat',
  'supportedValuesOf',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { property: 'groupBy', message: HERMES_MESSAGE },
  ...UNSUPPORTED_INTL_PROPERTIES.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
  ...NETWORK_GLOBALS.map((property) => ({
    object: 'globalThis',
    property,
    message: 'Daymark does not use the network.',
  })),
];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: [NATIVE_OVERLAY_IMPORTS], patterns }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.build/', 'build/', 'ios/', 'android/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: typescriptEslint.configs.strict.reduce((rules, config) => ({ ...rules, ...config.rules }), {}),
  },
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // nativewind/preset has no module declaration.
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    rules: {
      eqeqeq: 'error',
      // Reports a component or hook that React Compiler cannot memoize.
      'react-hooks/todo': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
        },
      ],
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVELOPMENT_IMPORTS, DEVICE_IMPORTS),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'Daymark does not use the network.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...RESTRICTED_PROPERTIES,
        { property: 'formatToParts', message: 'Hermes on iOS lacks NumberFormat.formatToParts.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the regex v flag.' },
      ],
    },
  },
  { files: ['src/services/device/**'], ignores: TEST_FILES, rules: restrictImports(DEVELOPMENT_IMPORTS) },
  // The clock calls DateTimeFormat.formatToParts, which Hermes implements on both platforms.
  {
    files: ['src/services/device/clock.ts'],
    rules: { 'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES] },
  },
  {
    files: ['src/{domain,storage,backup}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVELOPMENT_IMPORTS, FRAMEWORK_IMPORTS),
  },
]);
