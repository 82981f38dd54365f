import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const here = import.meta.dirname;
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Without this transform, Reanimated's animated styles stand still in a production build.
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        cwd: here,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig(({ mode }) => {
  const ports = process.env.STEPWELL_PORTS;
  return {
    root: resolve(here, 'web'),
    base: '/app/',
    plugins: [worklets, react()],
    define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
    build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 3000, reportCompressedSize: false },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: resolve(here, 'web/react-native.js') },
        ...(ports
          ? [{ find: '../src/config/ports.ts', replacement: resolve(here, '../..', ports) }]
          : []),
      ],
    },
  };
});
