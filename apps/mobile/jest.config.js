const { join } = require('node:path');

const support = (name) => join(__dirname, 'test/support', name);
const axios = join(require.resolve('axios/package.json'), '../dist/node/axios.cjs');

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    cacheDirectory: join(__dirname, '../../.cache/jest'),
    resolver: 'react-native-worklets/jest/resolver.js',
    globalSetup: support('prepare.js'),
    setupFilesAfterEnv: [support('device.js')],
    moduleNameMapper: { '\\.css$': support('styles.js'), '^axios$': axios, ...preset.moduleNameMapper },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

// The limit only catches a hang, and allows for a first test that compiles the whole app. No test measures time.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
