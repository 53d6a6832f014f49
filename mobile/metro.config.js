const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro caches files with the address written in, and would hand one company's to the next build.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '';

module.exports = config;
