const firebase = require('./plugins/firebase-files');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: firebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
