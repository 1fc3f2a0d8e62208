const { googleServicesFiles, isFirebaseConfigured } = require('./firebase.config');

function addFirebase(config) {
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: googleServicesFiles.ios },
    android: { ...config.android, googleServicesFile: googleServicesFiles.android },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
  };
}

module.exports = ({ config }) => (isFirebaseConfigured ? addFirebase(config) : config);
