const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// A workspace watches only itself, and edits to the app should reload too.
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;
