import type { ExpoConfig } from 'expo/config';

/** Change this to an identifier of your Apple Developer team. Every other identifier derives from it. */
const BUNDLE_IDENTIFIER = 'com.example.receiptmileagetracker';

const CAMERA_USAGE = 'The camera scans your receipts and business cards. The pictures stay on your iPhone.';
const MICROPHONE_USAGE = 'The microphone records the voice memos that you add to an expense.';

const config: ExpoConfig = {
  name: 'Receipts & Miles',
  slug: 'receipt-mileage-tracker',
  scheme: 'receiptmileagetracker',
  version: '0.1.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0C0E12',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSFaceIDUsageDescription: 'Face ID opens the businesses that you have locked.' },
  },
  plugins: [
    'expo-router',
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
  ],
};

export default config;
