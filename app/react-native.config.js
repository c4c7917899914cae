const firebaseFiles = require('./firebaseFiles');

// Firebase's native code stops a build, or the app, when it has no project to report to.
const linking = firebaseFiles.present ? {} : { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: { '@react-native-firebase/app': linking, '@react-native-firebase/crashlytics': linking },
};
