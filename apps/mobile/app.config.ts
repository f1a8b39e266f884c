import type { ExpoConfig } from 'expo/config';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const appId = process.env.APP_ID ?? 'com.example.salon';
const projectId = process.env.EAS_PROJECT_ID;

const cameraPermission = 'The camera takes the photo for your chart and reads your visit ticket.';

const config: ExpoConfig = {
  name: 'Salon',
  slug: 'haircut-salon-booking',
  scheme: 'salon',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'A photo that you choose goes on your chart, and stays on this phone.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position sorts stores by distance, and never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    'expo-notifications',
    'expo-sqlite',
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    // Android crashes when a map mounts without a key, so the app must know whether it has one.
    googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    ...(projectId && { eas: { projectId } }),
  },
};

export default config;
