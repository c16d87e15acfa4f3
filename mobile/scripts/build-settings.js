// The settings of a phone build. Metro requires this file; Gradle and CocoaPods run it for JSON.
const path = require('node:path');
const dotenv = require('dotenv');
const { version } = require('../package.json');

const ROOT = path.resolve(__dirname, '../..');

/** Reads the environment, then the root `.env`. The server's secrets there go no further. */
function readBuildSettings(environment = process.env, root = ROOT) {
  const file = {};
  dotenv.config({ path: path.join(root, '.env'), processEnv: file, quiet: true });
  const setting = name => environment[name] || file[name] || '';
  const keystore = setting('ANDROID_KEYSTORE_FILE');
  const [major, minor, patch] = version.split('.').map(Number);

  return {
    version,
    buildNumber: major * 1_000_000 + minor * 1_000 + patch,
    API_URL: setting('API_URL'),
    PUBLISHER_NAME: setting('PUBLISHER_NAME'),
    PUBLISHER_EMAIL: setting('PUBLISHER_EMAIL'),
    ANDROID_MAPS_API_KEY: setting('ANDROID_MAPS_API_KEY'),
    IOS_DEVELOPMENT_TEAM: setting('IOS_DEVELOPMENT_TEAM'),
    signing: {
      ANDROID_KEYSTORE_FILE: keystore && path.resolve(root, keystore),
      ANDROID_KEYSTORE_PASSWORD: setting('ANDROID_KEYSTORE_PASSWORD'),
      ANDROID_KEY_ALIAS: setting('ANDROID_KEY_ALIAS'),
      ANDROID_KEY_PASSWORD: setting('ANDROID_KEY_PASSWORD'),
    },
  };
}

/** All that the JavaScript bundle may know, as the exports of `@env`. */
function readBundleSettings() {
  const { API_URL, PUBLISHER_NAME, PUBLISHER_EMAIL, ANDROID_MAPS_API_KEY } = readBuildSettings();
  return {
    API_URL,
    PUBLISHER_NAME,
    PUBLISHER_EMAIL,
    HAS_ANDROID_MAPS_KEY: String(ANDROID_MAPS_API_KEY !== ''),
  };
}

module.exports = { readBuildSettings, readBundleSettings };

if (require.main === module) {
  console.log(JSON.stringify(readBuildSettings()));
}
