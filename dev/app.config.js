const { expo } = require('../app.json');

// These plugins decide the permissions. The others refer to assets outside this project.
const PERMISSION_PLUGINS = ['expo-audio', 'expo-image-picker', 'expo-secure-store'];

module.exports = {
  name: 'Foyer Dev',
  slug: 'foyer-dev',
  scheme: 'foyer-dev',
  version: expo.version,
  platforms: ['ios', 'android', 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  locales: expo.locales,
  ios: { ...expo.ios, bundleIdentifier: 'app.foyer.dev' },
  android: { package: 'app.foyer.dev', blockedPermissions: expo.android.blockedPermissions },
  web: { output: 'single' },
  plugins: expo.plugins.filter(
    (plugin) => Array.isArray(plugin) && PERMISSION_PLUGINS.includes(plugin[0]),
  ),
};
