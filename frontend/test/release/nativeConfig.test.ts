import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@steady-set/core/settings/language';
import { beforeAll, describe, expect, test } from 'vitest';

import { FRONTEND_DIRECTORY, runExpo } from './runExpo';

let infoPlist;
let entitlements;
let manifest;
let application;
let gradleProperties;
let appTheme;

beforeAll(async () => {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
  application = manifest.application[0];
  appTheme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');
  gradleProperties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value]),
  );
});

describe('iOS', () => {
  test('asks for no permission in a release build', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // expo-dev-launcher removes its own description in a build phase of release builds.
    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
    expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/^Expo Dev Launcher/);
  });

  test('needs no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('runs in the background for audio only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('includes setlists in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('refuses plain HTTP to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('opens setlist files from other apps', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain('public.json');
  });

  test('declares the interface languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('uses the dark appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('Android', () => {
  test('requests only the network, vibration and playback permissions', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('has one foreground service, for playback', () => {
    const types = application.service.map((service) => service.$['android:foregroundServiceType']);
    expect(types).toEqual(['mediaPlayback']);
  });

  test('keeps the notification button receiver private to the app', () => {
    const moduleManifest = readFileSync(
      path.join(FRONTEND_DIRECTORY, 'modules/android-audio/android/src/main/AndroidManifest.xml'),
      'utf8',
    );
    expect(moduleManifest.match(/android:exported="\w+"/g)).toEqual(['android:exported="false"']);
  });

  test('draws no light bar behind the navigation buttons', () => {
    expect(appTheme.item).toContainEqual({
      $: { name: 'android:enforceNavigationBarContrast' },
      _: 'false',
    });
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    '%s backs up the setlist database and nothing else',
    (attribute) => {
      const fileName = `${application.$[attribute].replace('@xml/', '')}.xml`;
      const rules = readFileSync(
        path.join(FRONTEND_DIRECTORY, 'plugins/android', fileName),
        'utf8',
      );
      const domains = [...rules.matchAll(/<include domain="(\w+)"/g)].map((match) => match[1]);
      expect(application.$['android:allowBackup']).toBe('true');
      expect(new Set(domains)).toEqual(new Set(['database']));
    },
  );

  test('raises the storage limit', () => {
    expect(gradleProperties.AsyncStorage_db_size_in_MB).toBe('256');
  });

  test('builds the audio library without downloaded binaries', () => {
    expect(gradleProperties).toMatchObject({
      disableAudioapiFFmpeg: 'true',
      disableAudioapiStaticExternalLibs: 'true',
    });
  });

  test('opens setlist files from other apps', () => {
    const filterData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data);
    expect(filterData).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/json' },
    });
  });

  test('keeps the activity when a pedal connects', () => {
    const configChanges = application.activity[0].$['android:configChanges'].split('|');
    expect(configChanges).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });
});
