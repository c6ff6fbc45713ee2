const { availableParallelism } = require('node:os');

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'reanimated-color-picker',
  '@date-fns/utc',
  '@reduxjs/toolkit',
  'immer',
  'emoji-regex',
  'react-error-boundary',
  'colord',
  'react-redux',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: '<rootDir>/test/setup/resolver.js',
  // Metro loads the `react-native` field (src/). The CommonJS build captures all of react-native in worklet closures.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/setup/empty-module.js',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/jest-setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist/', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120000,
  // Each flow test file leaves its module registry on the heap, so workers restart above this size.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: Math.min(4, availableParallelism()),
  globalSetup: '<rootDir>/test/setup/global-setup.js',
  projects: ['ios', 'android'].map(createProject),
};
