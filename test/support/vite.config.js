import { resolve } from 'node:path';
import { mergeConfig } from 'vite';
import createAppConfig from '../../apps/mobile/vite.config.mts';

const replacement = resolve(import.meta.dirname, '../ports/reactNative.js');

export default environment =>
  mergeConfig(createAppConfig(environment), {
    resolve: { alias: [{ find: /^react-native$/, replacement }] },
  });
