import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const HERMESC = resolve(
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);
const SERVER_URL = 'https://clinic.example.com';

const out = await mkdtemp(join(tmpdir(), 'stepwell-bundles-'));
afterAll(() => rm(out, { recursive: true }));

const run = (program, args) =>
  promisify(execFile)(program, args, {
    cwd: 'apps/mobile',
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: 'production', STEPWELL_SERVER_URL: SERVER_URL },
  });
const reactNative = (...args) =>
  run(process.execPath, [resolve('node_modules/react-native/cli.js'), ...args]);

describe.each(['android', 'ios'])('the release bundle for %s', platform => {
  const bundle = join(out, `${platform}.js`);
  let modules;

  beforeAll(async () => {
    await reactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    modules = JSON.parse(await readFile(`${bundle}.map`, 'utf8')).sources.map(path =>
      relative('.', path),
    );
  });

  it('compiles to Hermes bytecode, with the server’s address in it', async () => {
    await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    expect((await readFile(`${bundle}.hbc`)).includes(SERVER_URL)).toBe(true);
    console.log(
      `${platform}: ${((await stat(`${bundle}.hbc`)).size / 1e6).toFixed(2)} MB of bytecode`,
    );
  });

  it('holds the real adapters, and nothing from dev/, test/ or the browser', () => {
    expect(modules).toContain(
      `apps/mobile/src/features/metrics/service/deviceHealth.${platform}.ts`,
    );
    expect(
      modules.filter(path =>
        /^(dev|test|bench|apps\/server)\/|^(apps|packages)\/.*\.(test|web)\./.test(path),
      ),
    ).toEqual([]);
  });

  it('holds no barrel of icons or date functions, and no language but English', () => {
    const unwanted =
      /lucide-react-native\.m?js$|lucide.*icons\/index|date-fns\/(index|locale)\.c?js$|date-fns\/locale\/(?!en-US|_lib)|zod\/.*locales\/(?!en\.)/;
    expect(modules.filter(path => unwanted.test(path))).toEqual([]);
  });
});

it('autolinks each native library on the platforms that use it', async () => {
  const { dependencies } = JSON.parse((await reactNative('config')).stdout);
  const linkedOn = platform =>
    Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]);
  const both = [
    '@notifee/react-native',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-nitro-modules',
    '@react-native-community/datetimepicker',
  ];
  expect(linkedOn('android')).toEqual(
    expect.arrayContaining([...both, 'react-native-health-connect']),
  );
  expect(linkedOn('ios')).toEqual(
    expect.arrayContaining([
      ...both,
      '@kingstinct/react-native-healthkit',
      '@react-native-healthkit/core',
    ]),
  );
});

it('generates the native bindings of every library', async () => {
  await reactNative('codegen', '--platform=all', `--outputPath=${join(out, 'codegen')}`);
  const generated = (await readdir(join(out, 'codegen'), { recursive: true })).join();
  for (const library of ['rnscreens', 'rnsvg', 'RNDateTimePicker'])
    expect(generated).toContain(library);
});
