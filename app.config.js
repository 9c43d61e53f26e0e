const { androidServiceFile, hasFirebase, iosServiceFile } = require('./firebase.config');
const { ios: permissionPrompts } = require('./locales/native/en.json');
const { version } = require('./package.json');
const { parseApiUrl } = require('./tools/device/parseApiUrl');

const APPLICATION_ID = 'com.fieldjobphoto.app';
const BACKGROUND_COLOR = '#010914';

const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
const isRelease = process.env.NODE_ENV === 'production' || buildProfile !== 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = {
  name: 'Field Job Photo',
  slug: 'field-job-photo',
  scheme: 'fieldjobphoto',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  locales: {
    en: './locales/native/en.json',
    es: './locales/native/es.json',
    fr: './locales/native/fr.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    googleServicesFile: hasFirebase ? iosServiceFile : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionPrompts, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    googleServicesFile: hasFirebase ? androidServiceFile : undefined,
    // A team's photos must not be copied to the user's personal Google account.
    allowBackup: false,
    // Without it the accelerometer samples at about 5 Hz, too slowly for the level.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-camera',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-sqlite',
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: {
    // A development build gets its address from Metro, so it can be built without one.
    apiUrl: isRelease ? parseApiUrl(apiUrl, { isRelease }) : apiUrl,
    hasFirebase,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};
