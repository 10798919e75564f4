const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { buildPdfRenderer } = require('./pdf-renderer/build');

module.exports = function createMetroConfig(projectDirectory) {
  buildPdfRenderer(projectDirectory);
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('woff2', 'wasm');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
