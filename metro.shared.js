const { withNativeWind } = require('nativewind/metro');

/** Applies the options that the release and development entry points have in common. */
function applyProjectOptions(config) {
  // Expo's import transform emits a getter per export, which adds 0.3 MB to each Hermes bundle.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return withNativeWind(config, { input: './global.css', inlineRem: 16 });
}

module.exports = { applyProjectOptions };
