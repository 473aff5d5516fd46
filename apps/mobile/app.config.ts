import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { z } from 'zod';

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
      // The share sheet's "Save Image" action needs this description.
      NSPhotoLibraryAddUsageDescription:
        'STEM Builder saves the photo of your build when you choose Save Image.',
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
    // WRITE_EXTERNAL_STORAGE stays: the photo picker requires it up to Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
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
    // The text is English only, and a mirrored layout would mirror the boxes on a scan photo.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
  ],
};

function validateApiUrl<ModConfig>(modConfig: ModConfig): ModConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, received ${apiUrl}`,
    );
  }
  return modConfig;
}

/** Mods run when a native project is generated, so other commands need no EXPO_PUBLIC_API_URL. */
function withApiUrlValidation(releaseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withInfoPlist(releaseConfig, validateApiUrl), validateApiUrl);
}

export default isDevelopmentBuild ? config : withApiUrlValidation(config);
