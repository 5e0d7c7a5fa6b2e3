export type PropertyList = Record<string, unknown>;

const REQUIRED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Each permitted entitlement, with its reason. */
const ALLOWED_ENTITLEMENTS: Record<string, string> = {
  'com.apple.security.application-groups':
    'The share extension and the Live Activity exchange data with the app there.',
  'com.apple.developer.icloud-container-environment': 'iCloud sync.',
  'com.apple.developer.icloud-container-identifiers': 'iCloud sync.',
  'com.apple.developer.icloud-services': 'iCloud sync.',
  'com.apple.developer.ubiquity-container-identifiers': 'iCloud sync.',
};

/** Each permitted background mode, with its reason. */
const ALLOWED_BACKGROUND_MODES: Record<string, string> = {
  fetch: 'expo-task-manager always adds it. The app registers no fetch task.',
  location: 'A running trip is measured while the screen is locked.',
};

/** `sourcePaths` come from the bundle's source map, and start at the project root. */
export function findBundleProblems(sourcePaths: string[]): string[] {
  if (!sourcePaths.includes('/index.tsx'))
    return ['The source map does not list /index.tsx, so its paths cannot be checked'];
  return sourcePaths
    .filter((path) => /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/.test(path))
    .map((path) => `The phone bundle contains the development module ${path}`);
}

export function findInfoPlistProblems(infoPlist: PropertyList): string[] {
  const backgroundModes = (infoPlist.UIBackgroundModes ?? []) as string[];
  const presentUsageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const usageKeys = [...new Set([...REQUIRED_USAGE_KEYS, ...presentUsageKeys])];
  return [
    // The default text of an Expo plugin contains $(PRODUCT_NAME).
    ...usageKeys
      .filter((key) => !infoPlist[key] || String(infoPlist[key]).includes('$(PRODUCT_NAME)'))
      .map((key) => `Info.plist needs a usage string of our own for ${key}`),
    ...backgroundModes
      .filter((mode) => !(mode in ALLOWED_BACKGROUND_MODES))
      .map((mode) => `Background mode ${mode} is not in ALLOWED_BACKGROUND_MODES`),
  ];
}

export function findShareExtensionProblems(extensionInfoPlist: PropertyList, appInfoPlist: PropertyList): string[] {
  const displayName = extensionInfoPlist.CFBundleDisplayName;
  const expectedName = appInfoPlist.CFBundleDisplayName;
  if (displayName === expectedName) return [];
  return [`CFBundleDisplayName of the share extension must be ${expectedName}, got ${displayName}`];
}

/** `resourcePaths` are the existing files that the target copies into its bundle, relative to the ios directory. */
export type NativeTarget = { name: string; resourcePaths: string[] };

/** App Store Connect requires a manifest in each bundle whose executable uses a required-reason API, as all of ours do. */
export function findPrivacyManifestProblems({ name, resourcePaths }: NativeTarget): string[] {
  const expectedPath = `${name}/PrivacyInfo.xcprivacy`;
  return resourcePaths.includes(expectedPath) ? [] : [`Target ${name} must have the resource ${expectedPath}`];
}

export function findAutolinkingProblems(localModuleNames: string[], linkedModuleNames: string[]): string[] {
  return localModuleNames
    .filter((name) => !linkedModuleNames.includes(name))
    .map((name) => `Autolinking does not find modules/${name}`);
}

export function findEntitlementProblems(entitlements: PropertyList): string[] {
  return Object.keys(entitlements)
    .filter((key) => !(key in ALLOWED_ENTITLEMENTS))
    .map((key) => `Entitlement ${key} is not in ALLOWED_ENTITLEMENTS`);
}
