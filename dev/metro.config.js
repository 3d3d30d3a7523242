const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app and its node_modules lie one folder up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
