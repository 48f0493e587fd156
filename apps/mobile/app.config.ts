import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.haabaan';
const mapsKey = process.env.ANDROID_MAPS_KEY;
const server = process.env.EXPO_PUBLIC_SERVER_URL;
/** Phones hand an app only https links. */
const linkHost = server?.startsWith('https://') ? new URL(server).host : undefined;

const config: ExpoConfig = {
  name: 'Haabaan',
  slug: 'haabaan',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  // Google's sign-in returns to the app by its id.
  scheme: ['haabaan', APP_ID],
  ios: { bundleIdentifier: APP_ID, associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined },
  android: {
    package: APP_ID,
    blockedPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/listing/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
};

export default config;
