const { getConfig } = require('expo/config');
const path = require('node:path');

const repositoryRoot = path.dirname(require.resolve('../../package.json'));
const { name, slug, version, scheme, platforms, userInterfaceStyle, extra } =
  getConfig(repositoryRoot).exp;

// The development build already holds the native settings. This is what JavaScript reads.
module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle, extra };
