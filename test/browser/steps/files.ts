import { text } from 'node:stream/consumers';

/** Presses `control`, and reads the file that the app hands to the browser. */
export async function downloadFile(app, control) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), control.click()]);
  return {
    name: download.suggestedFilename(),
    content: await text(await download.createReadStream()),
  };
}
