export default {
  ignoreExportsUsedInFile: {
    interface: true,
    type: true,
  },
  workspaces: {
    '.': {
      jest: { config: 'test/native/jest.config.js' },
      ignoreBinaries: ['psql'],
      // The tests render apps/mobile, and must use that workspace's copies of these.
      ignoreDependencies: [
        /^react-native(-|$)/,
        '@react-native-community/netinfo',
        '@react-navigation/native',
        '@tanstack/react-query',
      ],
      entry: [
        'bench/{main,phoneCode}.ts',
        'bench/servers/*.ts',
        'dev/ports/*.ts',
        '{bench,dev}/rolldown.config.js',
        'test/**/*.{test,table,config}.{js,ts,tsx}',
        'test/ports/{browser.ts,reactNative.js}',
        'test/support/setUp*.ts',
      ],
    },
    'apps/mobile': {
      // Babel's output imports the first. The second must be a direct dependency to be autolinked.
      ignoreDependencies: ['@babel/runtime', '@react-native-healthkit/core'],
      entry: [
        'web/main.{ts,tsx}',
        'web/react-native.js',
        'src/**/*.{test,web,ios,android}.{ts,tsx}',
      ],
    },
    'apps/server': {
      entry: ['src/**/*.test.ts'],
    },
    'packages/domain': {
      entry: ['src/**/*.test.ts'],
      includeEntryExports: true,
    },
  },
};
