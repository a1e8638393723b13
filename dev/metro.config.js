const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts = productionConfig.resolver.sourceExts;
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
