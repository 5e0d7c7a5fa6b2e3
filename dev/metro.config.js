const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Metro cannot bundle sqlite-wasm, so the preview serves it as static files.
cpSync(dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')), join(__dirname, 'public/sqlite'), {
  recursive: true,
});

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];

module.exports = config;
