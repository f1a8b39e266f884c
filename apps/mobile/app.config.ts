import type { ExpoConfig } from 'expo/config';
import release from '../../package.json';
import brand from './assets/brand.json';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const appId = process.env.APP_ID ?? 'com.example.salon';
const projectId = process.env.EAS_PROJECT_ID;
const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : undefined;
/** Phones open a site's links in its app only over HTTPS. */
const linkedHost = server?.protocol === 'https:' ? server.hostname : undefined;

if (process.env.EAS_BUILD_PROFILE === 'production' && !linkedHost)
  throw new Error('A production build needs EXPO_PUBLIC_API_URL, starting with https://');

const PROMPTS = {
  en: {
    NSCameraUsageDescription: 'The camera takes the photo for your chart and reads your visit ticket.',
    NSPhotoLibraryUsageDescription:
      'A photo that you choose goes on your chart. It is never sent to the chain.',
    NSLocationWhenInUseUsageDescription:
      'Your position sorts stores by distance. It is never sent to the chain.',
    // expo-location links CoreMotion, and App Store Connect refuses such an upload with no text for it.
    NSMotionUsageDescription: 'This app does not read your motion or fitness activity.',
  },
  ja: {
    NSCameraUsageDescription: 'カルテの写真の撮影と、来店チケットの読み取りにカメラを使います。',
    NSPhotoLibraryUsageDescription: '選んだ写真をカルテに追加します。お店に送信されることはありません。',
    NSLocationWhenInUseUsageDescription:
      '店舗を近い順に並べるために現在地を使います。お店に送信されることはありません。',
    NSMotionUsageDescription: 'このアプリはモーションやフィットネスの情報を読み取りません。',
  },
};

const names: Record<string, string | undefined> = brand.nameTranslations;
const locales = Object.fromEntries(
  Object.entries(PROMPTS).map(([language, prompts]) => {
    // Expo puts it between quotation marks as it is.
    const name = JSON.stringify(names[language] ?? brand.name).slice(1, -1);
    return [language, { ios: { ...prompts, CFBundleDisplayName: name }, android: { app_name: name } }];
  }),
);

/** A logo is drawn for white paper, so it has that ground in dark mode too. */
const logo = { image: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' };

const config: ExpoConfig = {
  name: brand.name,
  slug: 'haircut-salon-booking',
  scheme: 'salon',
  version: release.version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales,
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: PROMPTS.en,
    associatedDomains: linkedHost ? [`applinks:${linkedHost}`] : undefined,
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: logo.image, backgroundColor: logo.backgroundColor },
    // Without it, "Leave now" may ring an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkedHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [
              { scheme: 'https', host: linkedHost, pathPrefix: '/t/' },
              { scheme: 'https', host: linkedHost, path: '/card' },
            ],
          },
        ]
      : undefined,
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['./plugins/android-application.js', { plainHttp: server?.protocol === 'http:' }],
    ['expo-localization', { supportedLocales: Object.keys(PROMPTS) }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brand.accent, defaultChannel: 'default' },
    ],
    ['expo-splash-screen', { ...logo, imageWidth: 288 }],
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
