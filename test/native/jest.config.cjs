const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  rootDir,
  roots: ['<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: {
    // Babel is left React Native's Flow, and the tests, whose mocks it hoists.
    '^(?!.*/test/native/).*\\.tsx?$': [path.join(__dirname, 'quickTransform.cjs'), { os }],
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.cjs'),
        caller: { name: 'metro', bundler: 'metro', platform: os },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(jest-)?react-native|@react-native|@react-navigation|expo|@expo|@formatjs|@notifee|@shopify|nativewind|standard-navigation|uuid|supercluster|kdbush|flatbush|flatqueue|react-error-boundary)',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
