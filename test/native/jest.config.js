import { resolve } from 'node:path';

const rootDir = resolve(import.meta.dirname, '../..');

const onPlatform = platform => ({
  displayName: platform,
  rootDir,
  roots: ['<rootDir>/test/native'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/nativeModules.cjs'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: `${rootDir}/apps/mobile/babel.config.js` }],
  },
  // These ship as ES modules or with Flow types.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|lucide|d3-|internmap|uuid|n2words|nanoid)',
  ],
});

export default {
  rootDir,
  globalSetup: '<rootDir>/test/native/startSampleClinic.js',
  projects: ['ios', 'android'].map(onPlatform),
  maxWorkers: 1,
  testTimeout: 300_000,
};
