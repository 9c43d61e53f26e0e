const { existsSync } = require('node:fs');
const path = require('node:path');

const androidServiceFile = process.env.GOOGLE_SERVICES_JSON ?? './google-services.json';
const iosServiceFile = process.env.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist';

const hasFirebase = [androidServiceFile, iosServiceFile].every((serviceFile) =>
  existsSync(path.resolve(__dirname, serviceFile)),
);

module.exports = { androidServiceFile, iosServiceFile, hasFirebase };
