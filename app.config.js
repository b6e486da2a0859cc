// DOVELET_BUILD=development keeps the network access that a development build needs to reach Metro.
const { withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const isDevelopmentBuild = process.env.DOVELET_BUILD === 'development';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
];

const qualifyPermission = (name) => `android.permission.${name}`;

/** Removes the local-network prompt that expo-dev-client adds to every build. */
const removeLocalNetworkKeys = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSBonjourServices;
    return modConfig;
  });

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dovelet',
  slug: 'dovelet',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.dovelet',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Dovelet takes one photo to measure from. The photo is never saved and never leaves your phone.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: 'app.dovelet',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#AE4A2C',
    },
    permissions: ['CAMERA', 'VIBRATE', 'DETECT_SCREEN_CAPTURE'].map(qualifyPermission),
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(isDevelopmentBuild ? [] : NETWORK_PERMISSIONS),
    ].map(qualifyPermission),
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#AE4A2C',
        dark: { backgroundColor: '#1A100D' },
      },
    ],
    ...(isDevelopmentBuild ? [] : [removeLocalNetworkKeys]),
  ],
};
