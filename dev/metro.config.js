const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { version } = require('../package.json');

const config = getDefaultConfig(__dirname);

// The app's source and packages are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

// A web build inlines the app's version into a cached module.
config.cacheVersion = version;

module.exports = config;
