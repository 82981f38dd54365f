import { resolve } from 'node:path';

const rootDir = resolve(import.meta.dirname, '../..');

const createProject = platform => ({
  displayName: platform,
  rootDir,
  roots: ['<rootDir>/test/native'],
  globals: { SAMPLE_CLINIC_URL: process.env.SAMPLE_CLINIC_URL },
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
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 1,
  // React Query's garbage-collection timers outlive the tests by minutes.
  forceExit: true,
  testTimeout: 300_000,
};
