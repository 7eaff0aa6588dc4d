const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { ios: './GoogleService-Info.plist', android: './google-services.json' };
const arePresent = Object.values(files).every((file) => existsSync(join(__dirname, file)));

/** Null unless both files exist, because Firebase's config plugin fails without either. */
exports.firebaseFiles = arePresent ? files : null;
