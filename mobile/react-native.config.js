const { firebaseFiles } = require('./firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds an Xcode build phase that needs Firebase's files, so it is linked only with them.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
