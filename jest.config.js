const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@hebcal',
  'quick-lru',
  '@shopify/flash-list',
  'htmlparser2',
  'entities',
  'dom(elementtype|handler|utils|-serializer)',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/package.json'],
  restoreMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
  };
}

module.exports = {
  // The first test of a file also transforms and loads React Native.
  testTimeout: 120_000,
  // A worker that has loaded React Native can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      transform: iosPreset.transform,
      testMatch: ['<rootDir>/{src,dev,plugins}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
