import { requestCameraPermissionsAsync } from 'expo-image-picker';
import NativeScanner from 'react-native-document-scanner-plugin';
import { documentScanner } from './documentScanner';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {
    document: {
      list: () => [
        { name: 'attachments', uri: 'file:///Documents/attachments/' },
        { name: 'DOCUMENT_SCAN_0_20270108_080000.jpg', uri: 'file:///Documents/DOCUMENT_SCAN_0_20270108_080000.jpg' },
      ],
    },
  },
}));

beforeEach(() => requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

test('reports a cancel, which the plugin resolves without scannedImages', async () => {
  NativeScanner.scanDocument.mockResolvedValue({ status: 'cancel' });

  expect(await documentScanner.scanDocument()).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await documentScanner.scanDocument()).toEqual({ status: 'denied' });
});

test('lists only the page files in the documents root', async () => {
  expect(await documentScanner.listLeftoverPages()).toEqual([
    { uri: 'file:///Documents/DOCUMENT_SCAN_0_20270108_080000.jpg', pageIndex: 0, timestamp: '20270108_080000' },
  ]);
});
