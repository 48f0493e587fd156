import type { ExpoConfig } from 'expo/config';
import firebase from './plugins/firebase-files.js';

const APP_ID = process.env.APP_ID ?? 'app.haabaan';
// Expo loads no other TypeScript from here, so these repeat two of the theme's colours.
const [PAGE, BLUE] = ['#0A0A0A', '#2563EB'];
const mapsKey = process.env.ANDROID_MAPS_KEY;
const server = process.env.EXPO_PUBLIC_SERVER_URL;
/** Phones hand an app only https links. */
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;

// Xcode and Gradle run this command to put the script into a build.
if (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production' && !linkHost) {
  throw new Error('A release build needs an https address in EXPO_PUBLIC_SERVER_URL. See docs/phone.md.');
}

const CRASH_REPORTS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Haabaan',
  slug: 'haabaan',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: { th: { ios: { CFBundleDisplayName: 'หาบ้าน' }, android: { app_name: 'หาบ้าน' } } },
  // Google's sign-in returns to the app by its id.
  scheme: ['haabaan', APP_ID],
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    googleServicesFile: firebase?.ios,
  },
  android: {
    package: APP_ID,
    // A member's saves and chats must not outlive their account in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BLUE,
    },
    googleServicesFile: firebase?.android,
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
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    // Plugins change a file in reverse order, so the first has the last word.
    './plugins/least-access',
    './plugins/https-only',
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: PAGE }],
    ['expo-localization', { supportedLocales: ['en', 'th'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: BLUE }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ...(firebase ? CRASH_REPORTS : []),
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsKey), reportsCrashes: Boolean(firebase) },
};

export default config;
