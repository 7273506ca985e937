const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tiles');
// Expo watches only the workspaces, and the app's source is outside them.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
