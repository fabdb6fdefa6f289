import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Packages that ship only ES modules, beside those that the preset knows.
const ALSO_TRANSFORMED = 'gifted-charts-core|axios';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
  ),
});

export default {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/app/support/startServer.cjs',
  globalTeardown: '<rootDir>/test/app/support/stopServer.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker grows with every file, and the larger it is the longer it takes to exit. Jest allows it half a second.
  workerIdleMemoryLimit: '500MB',
};
