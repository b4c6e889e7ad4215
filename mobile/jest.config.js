const preset = require('jest-expo/jest-preset');

const [ignored, ...rest] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  setupFilesAfterEnv: ['./test/patience.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // These packages ship only ES modules.
  transformIgnorePatterns: [ignored.replace('(?!(', '(?!(uuid|@shopify/flash-list|'), ...rest],
  testTimeout: 60_000,
};
