const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this folder. Unless Metro watches it, edits are silently ignored.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
