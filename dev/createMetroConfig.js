const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { applyProjectOptions } = require('../metro.shared');

/** Metro's configuration for a project root under dev/, which shares the repository's sources. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  config.resolver.assetExts.push('wasm', 'woff2');
  return applyProjectOptions(config);
}

module.exports = { createMetroConfig };
