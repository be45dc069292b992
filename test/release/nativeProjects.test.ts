import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_FILES = ['app.json', 'app.config.ts', 'package.json', 'plugins', 'assets/identity'];
const EXPO_CLI = path.resolve('node_modules/.bin/expo');

let projectDirectory: string;

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'sidelight-prebuild-'));
  for (const file of PROJECT_FILES)
    cpSync(file, path.join(projectDirectory, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(EXPO_CLI, ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android asks only for the permissions that the app uses', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes!.includes('tools:node="remove"'))
    .map(([, name]) => name!.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS asks only for the permissions that the app uses', () => {
  const infoPlist = readGeneratedFile('ios/Sidelight/Info.plist');

  expect(infoPlist.match(/NS\w+UsageDescription\w*/g)!.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    // The development client's; its build phase removes this key from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('Android backs up no stored data', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules');
});

test('Android has the notification icon', () => {
  const iconPath = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';

  expect(existsSync(path.join(projectDirectory, iconPath))).toBe(true);
});

test('a production build without its API URL names the missing setting', () => {
  const { status, stderr } = spawnSync(EXPO_CLI, ['export', '--output-dir', '.expo/export-test'], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('A production build needs EXPO_PUBLIC_API_URL');
});
