const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Builds, caches and server data change often and hold no source.
const unwatched = ['.cache', '.data', 'dist', 'test-results'].map(
  (folder) => new RegExp(`^${path.join(__dirname, folder).replace(/[^\w/]/g, '\\$&')}[\\\\/]`),
);
config.resolver.blockList = [config.resolver.blockList ?? [], unwatched].flat();

module.exports = config;
