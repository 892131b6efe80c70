import type { ExpoConfig } from 'expo/config';

const VERSION = '1.0.0';
const BUILD_NUMBER = 1;
const APP_IDENTIFIER = 'app.sideout.mobile';
const BACKGROUND_COLOR = '#0E1014';
const INVITE_PATH_PREFIXES = ['/invite/', '/team-invite/'];

const apiBaseUrl = process.env.SIDEOUT_API_URL?.replace(/\/+$/, '');
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** The server also serves the invite links, and both platforms verify them only over HTTPS. */
const appLinkHost = apiBaseUrl?.startsWith('https:') ? new URL(apiBaseUrl).hostname : undefined;

const CAMERA_PERMISSION = 'Sideout uses the camera to scan the QR code of an invite.';

const config: ExpoConfig = {
  name: 'Sideout',
  slug: 'sideout',
  scheme: 'sideout',
  version: VERSION,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" runs in the app's process, and fails without this key.
      NSPhotoLibraryAddUsageDescription: 'Sideout saves the QR code of an invite to your photos.',
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // A restored backup would give a second phone the scoring device's id.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: INVITE_PATH_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: appLinkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sideout uses the photo that you choose as your team’s logo.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Sideout uses your location to find tournaments near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The text is English only; a right-to-left phone would mirror the console and the bracket.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { apiBaseUrl, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
