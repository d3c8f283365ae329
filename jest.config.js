const { availableParallelism } = require('node:os');

const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = ['lucide-react-native', 'stemmer', 'suncalc', 'magvar', 'mgrs'];
const ADAPTER_TESTS = '<rootDir>/src/adapters/**/*.test.{ts,tsx}';
const ACCEPTANCE_TESTS = '<rootDir>/tests/acceptance/**/*.test.tsx';

const sharedConfig = {
  transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist)/'],
};

const platformConfig = {
  ...sharedConfig,
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup-native-modules.ts'],
};

module.exports = {
  // The first test of a file pays for a cold transform of the whole app.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which on two cores doubles the run time.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
    },
    {
      ...platformConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: [ADAPTER_TESTS, '<rootDir>/**/*.test.tsx'],
    },
    {
      ...platformConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [ADAPTER_TESTS, ACCEPTANCE_TESTS],
    },
  ],
};
