import type { Files } from './files.types.ts';

const DOWNLOAD_START_MS = 60_000;

export const files: Files = {
  share({ name, mimeType, content, encoding }) {
    const bytes =
      encoding === 'base64' ? Uint8Array.from(atob(content), byte => byte.charCodeAt(0)) : content;
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    return Promise.resolve();
  },

  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { bytes: file.size, text: () => file.text() });
      };
      input.click();
    }),

  // A download leaves no copy with the app.
  clear: () => Promise.resolve(),
};
