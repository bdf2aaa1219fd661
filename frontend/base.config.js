/** The Expo configuration that the release build and the dev entry share. */
const path = require('node:path');
const { version } = require('./package.json');
const { ios: permissionTexts } = require('./permissionTexts/en.json');

const APP_ID = 'app.pannio';
const BRAND_COLOR = '#213EA7';
const LANGUAGES = ['de', 'en', 'pl', 'tr'];

function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

module.exports = {
  name: 'Pannio',
  slug: 'pannio',
  scheme: 'pannio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: resolveAsset('icon.png'),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, require(`./permissionTexts/${language}.json`)]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The offline cache holds plates and positions.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, and does not declare their permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: resolveAsset('mark.png'), color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        // Position sharing starts in the foreground, so it needs no "always" permission.
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};
