const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (name) => (existsSync(path.join(__dirname, name)) ? `./${name}` : undefined);

const android = ifPresent('google-services.json');
const ios = ifPresent('GoogleService-Info.plist');

/** The operator's Firebase files. With neither, the app is built without Firebase. */
module.exports = { android, ios, present: Boolean(android ?? ios) };
