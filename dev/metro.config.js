const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro sees only this project root unless it is given the rest of the app.
config.watchFolders = ['../src', '../assets', '../node_modules'].map((directory) =>
  path.resolve(__dirname, directory),
);

module.exports = config;
