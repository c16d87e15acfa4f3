const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBundleSettings } = require('./scripts/build-settings');

const ROOT = path.resolve(__dirname, '..');
const defaults = getDefaultConfig(__dirname);
const settings = readBundleSettings();

module.exports = mergeConfig(defaults, {
  // The other workspaces and the hoisted node_modules are outside this folder.
  watchFolders: [ROOT],
  // Babel inlines the settings, and Metro's cache would not notice them change.
  cacheVersion: JSON.stringify(settings),
  // Debug builds ask the server for dev/phone/index. `bundle` still takes paths from this folder.
  server: process.argv.includes('start') ? { unstable_serverRoot: ROOT } : {},
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !/^https:\/\/[^\s/]+/.test(settings.API_URL)) {
        throw new Error('A release needs an https:// API_URL, in the root .env or the environment');
      }
      return defaults.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
