const { existsSync } = require('node:fs');
const path = require('node:path');

const APP_ID = process.env.APP_ID ?? 'com.mlsassistant.app';
const PAGE = { light: '#FFFFFF', dark: '#242424' };

const ifPresent = (file) => (existsSync(path.join(__dirname, file)) ? file : undefined);
const firebaseFiles = {
  ios: ifPresent('./GoogleService-Info.plist'),
  android: ifPresent('./google-services.json'),
};

// Firebase's plugins fail the prebuild when its files are missing, and the app runs without them.
const firebasePlugins =
  firebaseFiles.ios || firebaseFiles.android
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

module.exports = {
  name: 'MLS Assistant',
  slug: 'mls-assistant',
  scheme: 'mls-assistant',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Cached conversations hold MLS data, which must not leave the phone in a backup.
    allowBackup: false,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE.dark },
  },
  extra: { hasAndroidMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY) },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Firebase's pods refuse static linkage, and they are linked even without their plugins.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Choose photos of a home to grade its condition, or a logo and portrait for your reports.',
        cameraPermission: 'Take photos of a home to grade its condition.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ...firebasePlugins,
  ],
};
