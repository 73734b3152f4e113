const { getDefaultConfig } = require('expo/metro-config');

/** The one Metro set-up, for the production project and the one in dev/. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Long texts ship as files, so that they are read only when they are needed.
  config.resolver.assetExts.push('txt');
  return config;
};
