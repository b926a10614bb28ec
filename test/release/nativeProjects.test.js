import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

let project;

// Prebuild only writes the native projects' sources, so it needs neither platform's tools.
beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'heartwood-prebuild-'));
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets']) {
    fs.cpSync(name, path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}, 300_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Heartwood/Info.plist');
const found = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

test('Android asks only for what the app needs, its libraries included', () => {
  const libraryManifests = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .map(read);
  const asked = found(
    [manifest(), ...libraryManifests].join(),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
  );
  const blocked = found(manifest(), /\.(\w+)" tools:node="remove"/g);

  expect(asked.filter((name) => !blocked.includes(name))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android’s cloud backup is off', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
});

test('Android’s transfer between phones leaves the files out', () => {
  const [rules] = found(manifest(), /dataExtractionRules="@(xml\/\w+)"/g);
  expect(read(`android/app/src/main/res/${rules}.xml`)).toMatch(
    /<device-transfer>.*<exclude domain="file"/,
  );
});

test('iOS explains only what the app or its libraries can ask for', () => {
  expect(found(infoPlist(), /<key>NS(\w+)UsageDescription/g)).toEqual([
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
  ]);
});

test.each([
  ['a library’s stock permission text', /Allow \$\(PRODUCT_NAME\)/],
  ['a background mode', /UIBackgroundModes/],
  ['unencrypted traffic', /NSAllowsArbitraryLoads<\/key>\s*<true/],
])('Info.plist does not have %s', (_, pattern) => {
  expect(infoPlist()).not.toMatch(pattern);
});

test('iOS excludes Documents from iCloud at each launch', () => {
  expect(read('ios/Heartwood/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*isExcludedFromBackup = true/,
  );
});
