const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

/** Configures Metro for an Expo project root inside dev/ that bundles the repository's source. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts = productionConfig.resolver.assetExts;
  // Without this, each saved screenshot triggers a refresh.
  config.resolver.blockList = [config.resolver.blockList, /screenshots[\\/].*\.png$/].flat();
  return config;
};
