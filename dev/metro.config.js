const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.watchFolders = [resolve(__dirname, '..')];

module.exports = config;
