import Constants from 'expo-constants';

// Firebase throws as it loads in a build that lacks it, and a developer needs whole errors.
if (!__DEV__ && Constants.expoConfig?.extra?.reportsCrashes) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must run before the app's other modules
  (require('./crashlytics') as typeof import('./crashlytics')).startCrashReports();
}
