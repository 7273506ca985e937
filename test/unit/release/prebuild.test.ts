import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../scripts/common/paths';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'strapontin-prebuild-'));
const readOutputFile = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readManifest = () => readOutputFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readOutputFile('ios/Strapontin/Info.plist');

// Prebuild rewrites package.json, so it runs on a copy. It needs no native SDK.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets/images']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1', NODE_ENV: 'development' },
    stdio: 'pipe',
  });
}, 240_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('Android requests only foreground location, the network and vibration', () => {
  const permissions = readManifest()
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/permission\.(\w+)/)[1]);

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'Android removes %s from the manifests of libraries',
  (permission) => {
    expect(readManifest()).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  },
);

test('Android cloud backup is off', () => {
  expect(readManifest()).toContain('android:allowBackup="false"');
});

test('iOS declares only the when-in-use location permission', () => {
  expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('iOS declares no background mode', () => {
  expect(readInfoPlist()).not.toContain('UIBackgroundModes');
});

test('iOS has the permission text in French', () => {
  expect(readOutputFile('ios/Strapontin/Supporting/fr.lproj/InfoPlist.strings')).toContain(
    'Strapontin utilise votre position',
  );
});
