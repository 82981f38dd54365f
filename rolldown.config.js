import { isAbsolute } from 'node:path';

// Bundles the server with the domain package and its libraries. The server's own libraries stay
// external, as the root package's dependencies.
import manifest from './package.json' with { type: 'json' };

const libraries = Object.keys(manifest.dependencies);

export default {
  input: 'apps/server/src/main.ts',
  platform: 'node',
  tsconfig: 'apps/server/tsconfig.json',
  external: id =>
    !isAbsolute(id) && libraries.some(name => id === name || id.startsWith(`${name}/`)),
  // Copies the PDF fonts that the server refers to with `new URL(path, import.meta.url)`.
  experimental: { resolveNewUrlToAsset: true },
  output: { dir: 'dist/server', format: 'esm', sourcemap: true, keepNames: true, cleanDir: true },
};
