import { execFile } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { newFolder } from './support/server';

const PREFILLED = 'prefilled.example.com';

const expo = (...args) =>
  promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: resolve(__dirname, '../mobile'),
    maxBuffer: 2 ** 24,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_ADDRESS: PREFILLED,
    },
  });

describe('the app config, as the native projects will get it', () => {
  let config, plist, manifest;
  const named = (entries, keep) => entries.filter(({ $ }) => keep($)).map(({ $ }) => $['android:name']);
  const removed = (entry) => entry['tools:node'] === 'remove';

  beforeAll(async () => {
    config = JSON.parse((await expo('config', '--type', 'introspect', '--json')).stdout);
    plist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('allows no cleartext and no backup', () => {
    expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
  });

  test('is portrait only, in English and Arabic, and leaves the direction to the owner', () => {
    expect(plist.UISupportedInterfaceOrientations.filter((side) => !side.includes('Portrait'))).toEqual([]);
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(plist.CFBundleLocalizations).toEqual(['en', 'ar']);
    expect(plist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  test('explains each iOS permission in its own words, in both languages', () => {
    const asked = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual(
      ['Camera', 'FaceID', 'Microphone', 'SpeechRecognition'].map((what) => `NS${what}UsageDescription`),
    );
    for (const key of asked) {
      expect(plist[key]).not.toContain('PRODUCT_NAME');
      expect(require('../mobile/assets/arabic-system-text.json').ios).toHaveProperty(key);
    }
  });

  test('asks Android for the camera and microphone, and not for files or photos', () => {
    const permissions = (keep) =>
      named(manifest['uses-permission'], keep).map((name) => name.split('.').at(-1));
    expect(permissions((entry) => !removed(entry)).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
    expect(permissions(removed)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES']),
    );
    expect(permissions(removed)).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  test('removes the QR scanner’s metrics uploader', () => {
    const { service, receiver } = manifest.application[0];
    expect(named([...service, ...receiver], removed)).toEqual(
      Array(3).fill(expect.stringContaining('datatransport')),
    );
  });
});

describe('expo export', () => {
  const folder = newFolder();
  let exported;
  beforeAll(async () => {
    await expo(
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      folder,
    );
    exported = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata;
  }, 900_000);
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  test.each(['ios', 'android'])(
    'builds a Hermes bundle for %s with no preview or test code in it',
    (platform) => {
      const { bundle, assets } = exported[platform];
      const bytes = readFileSync(join(folder, bundle));
      const { sources } = JSON.parse(readFileSync(join(folder, `${bundle}.map`), 'utf8'));
      const ours = sources.filter((source) => !source.includes('node_modules'));

      expect(bundle).toMatch(/\.hbc$/);
      expect(bytes.length).toBeLessThan(3_500_000);
      expect(ours).toContainEqual(expect.stringContaining('services/device/secrets.ts'));
      expect(ours.filter((source) => /\/preview\/|\.web\.|\/test\/|\.test\./.test(source))).toEqual([]);
      for (const words of ['Browser preview', '/phone/demo']) expect(bytes.includes(words)).toBe(false);
      expect(bytes.includes(PREFILLED)).toBe(true);
      // Two weights of the typeface, and Ionicons.
      expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(3);
    },
  );
});
