const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

function onPhone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{device,screens}/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test to draw a screen also waits for React Native to be compiled.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/test/{rules,storage,operations,safety,project}/*.test.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
