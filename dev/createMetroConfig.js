const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

/** Metro's configuration for a project root under dev/, which shares the repository's sources. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  config.resolver.assetExts.push('wasm', 'woff2');
  return withNativeWind(config, { input: './global.css', inlineRem: 16 });
}

module.exports = { createMetroConfig };
