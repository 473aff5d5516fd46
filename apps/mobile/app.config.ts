import type { ExpoConfig } from 'expo/config';

// eas.json sets APP_VARIANT for the development build, which reaches a local server over HTTP.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const APPLICATION_ID = 'app.kidsstem.builder';

const config: ExpoConfig = {
  name: 'STEM Builder',
  slug: 'kids-stem-project-builder',
  scheme: 'kidsstem',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'STEM Builder uses the camera to photograph your materials, toys and finished builds.',
      NSPhotoLibraryUsageDescription:
        'STEM Builder lets you choose a photo of your materials, a toy or a finished build.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFE29A' },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FFF9F0',
        dark: { backgroundColor: '#16142B' },
      },
    ],
    'expo-font',
    'expo-iap',
    'expo-image',
    'expo-localization',
    'expo-sqlite',
  ],
};

export default config;
