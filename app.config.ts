import type { ExpoConfig } from 'expo/config';

/** Change this to an identifier of your Apple Developer team. Every other identifier derives from it. */
const BUNDLE_IDENTIFIER = 'com.example.receiptmileagetracker';

const APP_GROUP = `group.${BUNDLE_IDENTIFIER}`;
const ICLOUD_CONTAINER = `iCloud.${BUNDLE_IDENTIFIER}`;

const LOCATION_USAGE =
  'Your location measures the miles of a trip, only between Start and Stop. The route is not stored.';
const CAMERA_USAGE = 'The camera scans your receipts and business cards. The pictures stay on your iPhone.';
const MICROPHONE_USAGE = 'The microphone records the voice memos that you add to an expense.';

const config: ExpoConfig = {
  name: 'Receipts & Miles',
  slug: 'receipt-mileage-tracker',
  scheme: 'receiptmileagetracker',
  version: '0.2.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0C0E12',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSFaceIDUsageDescription: 'Face ID opens the businesses that you have locked.',
      // "Save Image" in the share sheet runs with this app's permission.
      NSPhotoLibraryAddUsageDescription: 'You can save a receipt to Photos when you share it.',
    },
    // CocoaPods adds the libraries' own declarations. The reason code 1C8F.1 is for UserDefaults in an app group.
    // E174.1 and 85F4.1 are for checking and displaying the free space that modules/native-support reads.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1'],
        },
      ],
    },
    // Without an NSUbiquitousContainers key the container stays out of Files, where it would expose locked businesses.
    entitlements: {
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Expo's precompiled binaries are not ABI-compatible across the patch versions that package.json pins.
    ['expo-build-properties', { ios: { usePrecompiledModules: false } }],
    ['expo-splash-screen', { image: './assets/launch.png', imageWidth: 180, backgroundColor: '#0C0E12' }],
    ['react-native-document-scanner-plugin', { cameraPermission: CAMERA_USAGE }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        photosPermission: 'You can add photos of receipts from your library.',
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    ['expo-notifications', { enableRemoteNotifications: false }],
    ['expo-contacts', { contactsPermission: 'You can copy a contact that you choose. The app sees no others.' }],
    // Xcode project mods run in reverse order, so this precedes expo-sharing and expo-widgets, which create its targets.
    './plugins/withExtensionPrivacyManifests',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: APP_GROUP,
          activationRule: { supportsImageWithMaxCount: 100, supportsFileWithMaxCount: 100 },
        },
      },
    ],
    './plugins/withShareExtensionName',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        motionUsagePermission: false,
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${BUNDLE_IDENTIFIER}.widgets`, groupIdentifier: APP_GROUP }],
  ],
};

export default config;
