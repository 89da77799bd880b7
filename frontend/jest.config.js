const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules.
const ALSO_TRANSFORMED = 'marked|entities|fuse.js|d3-.*|internmap';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>', '<rootDir>/../domain', '<rootDir>/../testing'],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePaths: ['<rootDir>/node_modules'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
  ),
  // Node's own builds, so that screens really talk to the server.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws', { paths: [`${__dirname}/..`] }),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 90_000,
  maxWorkers: 2,
  forceExit: true,
};
