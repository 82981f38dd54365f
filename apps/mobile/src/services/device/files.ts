import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Files } from './files.types.ts';

// Android's share provider exposes only the cache.
const FOLDER = `${CachesDirectoryPath}/shared`;

async function pathFor(name: string): Promise<string> {
  await mkdir(FOLDER);
  return `${FOLDER}/${name}`;
}

export const files: Files = {
  async share({ name, mimeType, content, encoding }) {
    const path = await pathFor(name);
    await writeFile(path, content, encoding);
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },

  async pick() {
    const [picked] = await pickFile();
    if (!picked) return undefined;
    // A content address cannot always be measured; a copy can.
    const copy = await pathFor(`picked-${Date.now()}`);
    await copyFile(picked, copy);
    return { bytes: (await stat(copy)).size, text: () => readFile(copy) };
  },

  async clear() {
    if (await exists(FOLDER)) await unlink(FOLDER);
  },
};
