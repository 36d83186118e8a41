import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import { describe, expect, it } from 'vitest';

import appPackage from '../../app/package.json';
import { RELEASE_SETTINGS, runExpo } from '../../dev/launcher/expoCli';

const FIREBASE_SETTINGS = {
  GOOGLE_SERVICES_JSON: '/provider/google-services.json',
  GOOGLE_SERVICES_PLIST: '/provider/GoogleService-Info.plist',
};

async function readConfig(settings = {}, type = 'public', workspace: 'app' | 'dev' = 'app') {
  const args = ['config', '--json', '--type', type];
  return JSON.parse(await runExpo(workspace, args, { ...RELEASE_SETTINGS, ...settings }));
}

async function listLinkedLibraries(platform: string, settings = {}) {
  const args = [
    '--no',
    '--',
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ];
  const { stdout } = await promisify(execFile)('npx', args, {
    cwd: path.join(PROJECT_DIRECTORY, 'app'),
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...settings },
  });
  return Object.keys(JSON.parse(stdout).dependencies);
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(appPackage.dependencies)
    .map((name) =>
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

const config = await readConfig({}, 'introspect');
const { ios, android } = config._internal.modResults;

describe('the settings', () => {
  it('come from the environment', async () => {
    const settings = {
      IOS_BUNDLE_ID: 'org.example.ios',
      ANDROID_PACKAGE: 'org.example.android',
      BUILD_NUMBER: '7',
      ...FIREBASE_SETTINGS,
    };

    expect(await readConfig(settings)).toMatchObject({
      ios: {
        bundleIdentifier: 'org.example.ios',
        buildNumber: '7',
        googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      },
      android: {
        package: 'org.example.android',
        versionCode: 7,
        googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      },
      plugins: expect.arrayContaining(['@react-native-firebase/crashlytics']),
      extra: {
        apiUrl: RELEASE_SETTINGS.EXPO_PUBLIC_API_URL,
        firebasePlatforms: ['ios', 'android'],
      },
    });
  });

  it.each(['http://stillpond.example.org', ''])(
    'refuse the address "%s" in a release',
    async (address) => {
      await expect(readConfig({ EXPO_PUBLIC_API_URL: address })).rejects.toThrow(
        /EXPO_PUBLIC_API_URL .* https:/,
      );
    },
  );

  it('accept a plain-http address in a development build', async () => {
    const devConfig = await readConfig(
      { EXPO_PUBLIC_API_URL: 'http://localhost:4100' },
      'public',
      'dev',
    );

    expect(devConfig.extra.apiUrl).toBe('http://localhost:4100');
  });

  it('register the scheme of invitation links', () => {
    expect(config.scheme).toBe('stillpond');
  });
});

describe('Firebase', () => {
  const { GOOGLE_SERVICES_JSON } = FIREBASE_SETTINGS;

  it('is linked on a platform that has its file', async () => {
    expect(await listLinkedLibraries('android', { GOOGLE_SERVICES_JSON })).toContain(
      '@react-native-firebase/crashlytics',
    );
  });

  it('is left out on a platform that has none', async () => {
    expect((await listLinkedLibraries('ios', { GOOGLE_SERVICES_JSON })).join()).not.toContain(
      'firebase',
    );
  });
});

describe('iOS', () => {
  it('plays audio in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('declares only the permissions that the app uses', () => {
    const purposeKeys = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(purposeKeys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSFaceIDUsageDescription',
    ]);
    expect(ios.entitlements).toEqual({});
  });

  it('allows no plain http beyond the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  it('declares the media playback service', () => {
    expect(manifest.application[0].service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  it('keeps its layout on a phone with a right-to-left language', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  it("raises the storage limit above AsyncStorage's 6 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('declares only the permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });
});
