const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Transformed files hold this checkout's paths, so checkouts must not share Metro's cache in the temporary folder.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../../.cache/metro') })];

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
