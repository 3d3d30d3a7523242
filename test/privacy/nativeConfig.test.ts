import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import buildProfiles from '../../eas.json';
import lock from '../../package-lock.json';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', TIERLINE_BUILD: '' },
      encoding: 'utf8',
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const listed = manifest['uses-permission'].map((entry) => entry.$);
const blocked = listed
  .filter((entry) => entry['tools:node'] === 'remove')
  .map((entry) => entry['android:name']);

function filesUnder(folder) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (entry.isDirectory())
      return entry.name === 'node_modules' ? [] : filesUnder(path.join(folder, entry.name));
    return /^AndroidManifest.*\.xml$|\.aar$|\.xcprivacy$/.test(entry.name)
      ? [path.join(folder, entry.name)]
      : [];
  });
}

const nativeFiles = Object.entries(lock.packages)
  .filter(([folder, { dev }]) => folder !== '' && !dev && existsSync(folder))
  .flatMap(([folder]) => filesUnder(folder));

/** Expo ships modules prebuilt too, each a zip with its manifest as plain text. */
function textOf(file) {
  if (!file.endsWith('.aar')) return readFileSync(file, 'utf8');
  return strFromU8(
    unzipSync(readFileSync(file), { filter: ({ name }) => name === 'AndroidManifest.xml' })[
      'AndroidManifest.xml'
    ],
  );
}

describe('the release config for Android', () => {
  test('has no permission at all', () => {
    expect(listed.map((entry) => entry['android:name'])).toEqual(blocked);
    expect(blocked).toEqual(
      expect.arrayContaining(['android.permission.INTERNET', 'android.permission.VIBRATE']),
    );
  });

  test('blocks every permission that a dependency’s manifest asks for', () => {
    const asked = nativeFiles.flatMap((file) =>
      [...textOf(file).matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => ({
        file,
        name,
      })),
    );
    expect(asked.map(({ name }) => name)).toContain('android.permission.VIBRATE');
    expect(asked.filter(({ name }) => !blocked.includes(name))).toEqual([]);
  });

  test('has no backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('the release config for iOS', () => {
  test('has no usage description, entitlement, arbitrary load or backup', () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes|Bonjour/.test(key)),
    ).toEqual([]);
    expect(ios.entitlements ?? {}).toEqual({});
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no tracking and no collected data, and no dependency declares any', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    const manifests = nativeFiles.filter((file) => file.endsWith('.xcprivacy'));
    expect(manifests).not.toEqual([]);
    expect(
      manifests.filter((file) =>
        /NSPrivacyCollectedDataType<|NSPrivacyTracking<\/key>\s*<true/.test(textOf(file)),
      ),
    ).toEqual([]);
  });
});

test('there are no over-the-air updates', () => {
  const setting = application['meta-data'].find(
    (entry) => entry.$['android:name'] === 'expo.modules.updates.ENABLED',
  );
  expect([config.updates, setting.$['android:value'], ios.expoPlist.EXUpdatesEnabled]).toEqual([
    { enabled: false },
    'false',
    false,
  ]);
});

test('only the debug build profile departs from the release config', () => {
  expect(
    Object.entries(buildProfiles.build).flatMap(([name, profile]) =>
      profile.env || profile.extends ? [name] : [],
    ),
  ).toEqual(['debug']);
});
