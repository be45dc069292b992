const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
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
    '<rootDir>/test/setup/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
};

/** The platform's preset, with the React Compiler that the app's bundles go through. */
function createProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    transform: { '^(?!.*/node_modules/).+/src/.+\\.tsx?$': ['babel-jest', { caller }] },
    testMatch: [testMatch],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', '<rootDir>/test/**/*.test.ts?(x)'),
    // Only the code that reaches native modules differs by platform.
    createProject('android', '<rootDir>/test/{services,screens,components}/**/*.test.ts?(x)'),
  ],
};
