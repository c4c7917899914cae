const { version } = require('../package.json');
const pageRoots = require('../server/src/web/pageRoots.json');
const firebaseFiles = require('./firebaseFiles');

const NAVY = '#1E3A5F';
const GOLD = '#D4A017';

// docs/phone-app.md describes these settings. Expo also reads them from app/.env.
const appId = process.env.APP_ID ?? 'org.hatstand.app';
const buildNumber = process.env.APP_BUILD ?? '1';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

// Phones hand an app only the links of an HTTPS server that vouches for it.
const linkHosts = serverUrl?.startsWith('https:') ? [new URL(serverUrl).hostname] : [];

const FIREBASE_PLUGINS = [
  // Firebase's Swift packages cannot be linked into static frameworks. Its pods can.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = {
  name: 'Hatstand',
  slug: 'hatstand',
  scheme: 'hatstand',
  version,
  description: 'One sign-in for all your clubs.',
  icon: './assets/icon.png',
  primaryColor: NAVY,
  userInterfaceStyle: 'light',

  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles.ios,
  },

  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    // The device's copy of a club holds children's names, which have no place in a cloud backup.
    allowBackup: false,
    // Expo's template and expo-file-system ask for these. The app uses none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: pageRoots.map((root) => ({ scheme: 'https', host, pathPrefix: `/${root}/` })),
    })),
    googleServicesFile: firebaseFiles.android,
  },

  web: { lang: 'en-GB', themeColor: NAVY, favicon: './assets/favicon.png' },

  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GOLD }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ...(firebaseFiles.present ? FIREBASE_PLUGINS : []),
  ],

  extra: { crashReports: firebaseFiles.present },
};
