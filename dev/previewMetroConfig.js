const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');
const app = require('../metro.config');

/** Metro's settings for an entry in a folder of its own that runs the app's source. */
module.exports = function previewMetroConfig(folder) {
  const config = getDefaultConfig(folder);
  // Unless Metro watches the whole repository, edits are silently ignored.
  config.watchFolders = [app.projectRoot];
  config.transformer.getTransformOptions = app.transformer.getTransformOptions;
  config.maxWorkers = availableParallelism();
  return config;
};
