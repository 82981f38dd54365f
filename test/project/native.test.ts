// No native build runs in CI, so these hold the settings whose absence shows only on a device.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';

const read = path => readFileSync(join('apps/mobile', path), 'utf8');
const FONTS = readdirSync('apps/mobile/assets/fonts');

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  it.each(['android/settings.gradle', 'android/build.gradle', 'android/app/build.gradle'])(
    '%s points at packages that are installed',
    file => {
      const paths = read(file).match(/(\.\.\/)+node_modules[\w@/.-]+/g);
      expect(paths.filter(path => !existsSync(join('apps/mobile', dirname(file), path)))).toEqual(
        [],
      );
    },
  );

  it('asks for the network, steps and sleep, and nothing else', () => {
    const asked = [
      ...manifest.matchAll(/<uses-permission android:name="android.permission.([\w.]+)" \/>/g),
    ];
    expect(asked.map(([, name]) => name)).toEqual([
      'INTERNET',
      'health.READ_STEPS',
      'health.READ_SLEEP',
    ]);
  });

  it('has what Health Connect needs before it will ask for permission', () => {
    expect(read('android/build.gradle')).toContain('minSdkVersion = 26');
    expect(manifest).toContain('ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(manifest).toContain('android.intent.category.HEALTH_PERMISSIONS');
    expect(read('android/app/src/main/java/com/stepwell/app/MainActivity.kt')).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate.*\s+HealthConnectPermissionDelegate/,
    );
  });

  it('stays out of backups and transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('@xml/data_extraction_rules');
    expect(
      read('android/app/src/main/res/xml/data_extraction_rules.xml').match(
        /exclude domain="file"/g,
      ),
    ).toHaveLength(2);
  });

  it('ships the fonts', () => {
    expect(readdirSync('apps/mobile/android/app/src/main/assets/fonts')).toEqual(FONTS);
  });

  it('runs on a React Native that still has the getter Notifee looks for', () => {
    const entryPoint =
      '../../node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults/DefaultNewArchitectureEntryPoint.kt';
    expect(read(entryPoint)).toMatch(/va[lr] bridgelessEnabled/);
  });
});

describe('the iOS project', () => {
  const info = read('ios/Stepwell/Info.plist');
  const project = read('ios/Stepwell.xcodeproj/project.pbxproj');

  it('may read HealthKit in both configurations, and says why', () => {
    expect(project.match(/CODE_SIGN_ENTITLEMENTS = Stepwell\/Stepwell.entitlements/g)).toHaveLength(
      2,
    );
    expect(read('ios/Stepwell/Stepwell.entitlements')).toMatch(/healthkit<\/key>\s+<true\/>/);
    expect(info).toMatch(/NSHealthShareUsageDescription<\/key>\s+<string>\w/);
    expect(info).toMatch(/NSHealthUpdateUsageDescription<\/key>\s+<string>\w/);
  });

  it('refuses plain HTTP beyond the local network, and asks for no location', () => {
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s+<false\/>/);
    expect(info).not.toContain('NSLocation');
  });

  it.each(FONTS)('ships %s', font => {
    expect(info).toContain(`<string>${font}</string>`);
    expect(project).toContain(`${font} in Resources`);
  });
});
