const { devNull } = require('node:os');
const { readBundleSettings } = require('./scripts/build-settings');

// Given a file, the dotenv plugin inlines `process.env.X` for every X in it, whatever its allowlist
// says. The root `.env` holds the server's secrets, so the plugin gets these values and no file.
const settings = readBundleSettings();
Object.assign(process.env, settings);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { path: devNull, allowlist: Object.keys(settings), quiet: true },
    ],
    // zod re-exports namespaces, which the preset leaves as they are.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
