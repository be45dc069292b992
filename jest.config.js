const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'jotai',
  'nativewind',
  'fast-check',
  'pure-rand',
  'p-retry',
  'is-network-error',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  roots: ['<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/test/setup/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['<rootDir>/test/**/*.test.ts?(x)'] },
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      // Only the code that reaches native modules differs by platform.
      testMatch: ['<rootDir>/test/{services,screens,components}/**/*.test.ts?(x)'],
    },
  ],
};
