import type { ExpoConfig } from 'expo/config';
import mark from './assets/brand/mark.json';
import manifest from './package.json';

// A native debug build needs the network to reach Metro. Any other build is the release, which has none.
const isDebugBuild = process.env.TIERLINE_BUILD === 'debug';
const APP_ID = isDebugBuild ? 'app.tierline.calculator.debug' : 'app.tierline.calculator';

/** Every permission that Expo's template or a dependency's manifest asks for. */
const BLOCKED_PERMISSIONS = [
  'VIBRATE',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  ...(isDebugBuild ? [] : ['INTERNET']),
];

/** Apple's reason codes for the system calls that React Native and Expo's modules make, from their own manifests. */
const ACCESSED_APIS = {
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Tierline',
  slug: 'tierline',
  description: manifest.description,
  version: manifest.version,
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDebugBuild },
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: [],
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: mark.ground,
    },
  },
  web: { favicon: './assets/brand/favicon.png', output: 'single', lang: 'en' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/adaptive-icon.png', imageWidth: 240, backgroundColor: mark.ground },
    ],
  ],
};

export default config;
