// Firebase does not build without a project's config files, so it stays out of the native projects.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
