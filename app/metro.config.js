const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// npm workspaces keep the libraries and `core` one folder up.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map(folder => path.join(__dirname, folder)),
});
