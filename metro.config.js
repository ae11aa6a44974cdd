const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { applyProjectOptions } = require('./metro.shared');

module.exports = applyProjectOptions(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
