const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { default: plist } = require('@expo/plist');
const { withXcodeProject } = require('expo/config-plugins');

const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';

/** Apple's reason codes for the required-reason APIs that each extension calls or links. */
const REASONS_BY_TARGET_NAME = {
  'expo-sharing-extension': {
    // ShareIntoViewController.swift lists the shared files in the app group's defaults.
    NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1'],
    // ShareIntoFileStore.swift reads the creation dates of its directories in the app group's container.
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  },
  // WidgetsStorage.swift reads the app group's defaults. React Native, which this target links, declares the rest.
  ExpoWidgetsTarget: {
    NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  },
};

function buildManifest(reasonsByCategory) {
  return plist.build({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(reasonsByCategory).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  });
}

// The xcode package finds a phase by the comment "Resources", which neither extension has, and falls back to the app's.
function getOrCreateResourcesPhase(project, targetName) {
  const [targetId, target] =
    Object.entries(project.pbxNativeTargetSection()).find(([, { name }]) => name?.replaceAll('"', '') === targetName) ??
    [];
  if (!target) throw new Error(`Target ${targetName} does not exist. List this plugin before the one that creates it`);
  const resourcesPhases = project.hash.project.objects.PBXResourcesBuildPhase;
  return (
    target.buildPhases.map(({ value }) => resourcesPhases[value]).find(Boolean) ??
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId).buildPhase
  );
}

function addManifestToTarget(project, targetName) {
  const resourcesPhase = getOrCreateResourcesPhase(project, targetName);
  const groupId = project.findPBXGroupKey({ name: targetName });
  // `addFile` returns null for a path that the project has, as in a prebuild without --clean.
  const file = project.addFile(`${targetName}/${MANIFEST_FILE_NAME}`, groupId, {
    sourceTree: 'SOURCE_ROOT',
    lastKnownFileType: 'text.xml',
  });
  if (file === null) return;
  const buildFile = { ...file, uuid: project.generateUuid() };
  project.addToPbxBuildFileSection(buildFile);
  resourcesPhase.files.push({ value: buildFile.uuid, comment: `${MANIFEST_FILE_NAME} in Resources` });
}

/** Gives each extension its own privacy manifest. `ios.privacyManifests` and CocoaPods cover only the app target. */
module.exports = function withExtensionPrivacyManifests(config) {
  return withXcodeProject(config, (modConfig) => {
    for (const [targetName, reasonsByCategory] of Object.entries(REASONS_BY_TARGET_NAME)) {
      addManifestToTarget(modConfig.modResults, targetName);
      const manifestPath = join(modConfig.modRequest.platformProjectRoot, targetName, MANIFEST_FILE_NAME);
      writeFileSync(manifestPath, buildManifest(reasonsByCategory));
    }
    return modConfig;
  });
};
