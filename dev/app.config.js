const { expo } = require('../app.json');

module.exports = {
  name: 'Foyer Dev',
  slug: 'foyer-dev',
  scheme: 'foyer-dev',
  version: expo.version,
  platforms: ['ios', 'android', 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: 'app.foyer.dev', supportsTablet: true },
  android: { package: 'app.foyer.dev' },
  web: { output: 'single' },
};
