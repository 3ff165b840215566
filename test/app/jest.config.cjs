const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const babel = [
  'babel-jest',
  {
    configFile: path.join(rootDir, 'app/babel.config.js'),
    // Reanimated is mocked, and its Babel plugin is the slowest part of a cold run.
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: ['dynamic-import-node'],
  },
];

// These ship only ES modules or untranspiled source.
const transpiled = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'sonner-native',
  'arktype',
  'uuid',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ['<rootDir>/test/app', '<rootDir>/app/src'],
  testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      babel[0],
      { ...babel[1], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
    '\\.mjs$': babel,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transpiled.join('|').replaceAll('.*', '[^/]*')})/)`,
  ],
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/consoleErrors.ts',
    '<rootDir>/test/app/support/device.ts',
    '<rootDir>/test/app/support/hermes.ts',
    '<rootDir>/test/app/support/maps.tsx',
    '<rootDir>/test/app/support/notifications.ts',
    '<rootDir>/test/app/support/photos.ts',
  ],
});

module.exports = {
  rootDir,
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/app/support/startServer.cjs',
  globalTeardown: '<rootDir>/test/app/support/stopServer.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
};
