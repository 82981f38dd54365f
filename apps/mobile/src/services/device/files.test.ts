import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { expect, it, vi } from 'vitest';
import { files } from './files.ts';

vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: vi.fn(),
  writeFile: vi.fn(),
  copyFile: vi.fn(),
  pickFile: vi.fn(),
  unlink: vi.fn(),
  exists: async () => true,
  stat: async () => ({ size: 12 }),
}));

it('shares a file from the cache directory, and treats cancelling as success', async () => {
  await files.share({
    name: 'summary.pdf',
    mimeType: 'application/pdf',
    content: 'JVBERg==',
    encoding: 'base64',
  });
  expect(fs.writeFile).toHaveBeenCalledWith('/cache/shared/summary.pdf', 'JVBERg==', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/summary.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('measures a picked content URI through a copy', async () => {
  fs.pickFile.mockResolvedValue(['content://downloads/7']);
  expect(await files.pick()).toMatchObject({ bytes: 12 });
  expect(fs.copyFile).toHaveBeenCalledWith(
    'content://downloads/7',
    expect.stringMatching(/^\/cache\/shared\//),
  );
});

it('returns undefined when the picker is cancelled', async () => {
  fs.pickFile.mockResolvedValue([]);
  expect(await files.pick()).toBeUndefined();
});

it('deletes the shared files on clear', async () => {
  await files.clear();
  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
