declare const process: { env: { STEPWELL_SERVER_URL?: string } };

const configured = process.env.STEPWELL_SERVER_URL?.replace(/\/+$/, '');

if (!__DEV__ && !configured?.startsWith('https://')) {
  throw new Error(
    'STEPWELL_SERVER_URL: Build the release with the https:// address of the server.',
  );
}

export const serverUrl: string = configured ?? 'http://localhost:3000';
