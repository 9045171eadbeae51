const preset = require('jest-expo/jest-preset');

// Leaves Node's fetch in place for msw. Expo's own needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// These ship only as ES modules.
const MODULES = 'p-limit|yocto-queue|d3-|internmap|@shopify|rettime|until-async|@open-draft';
const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  // msw/node resolves only here.
  testEnvironment: 'node',
  testMatch: ['**/*.test.tsx'],
  testTimeout: 60_000,
  maxWorkers: 2,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/../test/support/jest-setup.ts', '<rootDir>/jest.setup.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${MODULES}|`), ...otherPatterns],
};
