const path = require('node:path');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/mobile/$1' };
const roots = ['domain', 'backend', 'mobile', 'dev'].map((workspace) => `<rootDir>/${workspace}`);
const modulePathIgnorePatterns = ['<rootDir>/(backend|mobile)/dist/'];

function createNodeProject(displayName, testMatch, setupFiles) {
  return {
    displayName,
    testMatch,
    setupFiles,
    roots,
    moduleNameMapper,
    modulePathIgnorePatterns,
    transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    // web-push and its dependencies ship only ES modules.
    transformIgnorePatterns: [
      '^(?!.*/node_modules/(web-push|proxy-agent-negotiate)/).*/node_modules/',
    ],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/mobile/**/*.test.tsx'],
    roots,
    moduleNameMapper,
    modulePathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/mobile/test-support/jest-setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: path.join(__dirname, 'mobile/babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
      '\\.css$': '<rootDir>/dev/jest/stylesheet-transformer.js',
    },
  };
}

module.exports = {
  // The first screen test of a run also pays for transforming React Native.
  testTimeout: 120_000,
  projects: [
    createNodeProject('domain', ['<rootDir>/domain/**/*.test.ts'], []),
    createNodeProject(
      'node',
      ['<rootDir>/(backend|mobile|dev)/**/*.test.ts'],
      ['<rootDir>/dev/jest/setup-emulators.ts']
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
