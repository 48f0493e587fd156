const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** A Firebase project's config files, or null if there are none. Firebase does not build without them. */
module.exports = Object.values(files).some((file) => existsSync(join(__dirname, '..', file))) ? files : null;
