const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { default: plist } = require('@expo/plist');
const { withFinalizedMod } = require('expo/config-plugins');

const EXTENSION_TARGET_NAME = 'expo-sharing-extension';

/** Gives the share extension the app's name. expo-sharing names it after its target, and has no option for that. */
module.exports = function withShareExtensionName(config) {
  // A finalized mod runs after the mod of expo-sharing that writes the file, whatever the order of the plugins.
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const infoPlistPath = join(modConfig.modRequest.platformProjectRoot, EXTENSION_TARGET_NAME, 'Info.plist');
      const infoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'));
      writeFileSync(infoPlistPath, plist.build({ ...infoPlist, CFBundleDisplayName: modConfig.name }));
      return modConfig;
    },
  ]);
};
