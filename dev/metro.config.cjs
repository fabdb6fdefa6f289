const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { resolver } = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = resolver.assetExts;

module.exports = config;
