const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const babelOptions = {
  configFile: path.join(rootDir, 'app/babel.config.js'),
  // Reanimated is mocked, and its Babel plugin is slow.
  presets: [['babel-preset-expo', { reanimated: false }]],
  plugins: ['dynamic-import-node'],
};

// These ship Flow, or source that needs Expo's Babel preset.
const babelPackages = ['@?react-native', 'jest-expo', '@?expo[^/]*'];

// These ship ES modules or TypeScript, which esbuild converts far faster than Babel.
const esbuildPackages = [
  'react-native-[^/]+',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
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
    [`/node_modules/(${esbuildPackages.join('|')})/.+\\.m?[jt]sx?$`]:
      '<rootDir>/test/app/support/esbuildTransformer.cjs',
    '\\.[jt]sx?$': [
      'babel-jest',
      { ...babelOptions, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...babelPackages, ...esbuildPackages].join('|')})/)`,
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
  // The app's refetch timeout and cache throttle can outlive the last test by 2 seconds.
  openHandlesTimeout: 5000,
  maxWorkers: 2,
};
