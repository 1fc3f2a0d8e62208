const fs = require('node:fs');
const path = require('node:path');

const googleServicesFiles = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

// Firebase's config plugins and its iOS build script fail when these files are missing.
const isFirebaseConfigured = Object.values(googleServicesFiles).every((filePath) =>
  fs.existsSync(path.join(__dirname, filePath)),
);

module.exports = { googleServicesFiles, isFirebaseConfigured };
