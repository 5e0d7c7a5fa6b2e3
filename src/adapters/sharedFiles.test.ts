import { readFileSync } from 'node:fs';
import { clearSharedPayloads } from 'expo-sharing';
import { sharedFiles } from './sharedFiles';

const SHARE_DIRECTORY_URI = 'file:///group/Library/Caches/expo-sharing';
const mockSizesByUri = new Map();

jest.mock('expo-sharing', () => ({ clearSharedPayloads: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(uri) {
      this.uri = uri;
      this.size = mockSizesByUri.get(uri);
    }
  }
  class Directory {
    constructor(parent, path) {
      this.uri = `${parent.uri}${path}/`;
      this.relativePaths = [...mockSizesByUri.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => uri.slice(this.uri.length));
      this.exists = this.relativePaths.length > 0;
    }
    list() {
      if (!this.exists) throw new Error(`directory does not exist: ${this.uri}`);
      return this.relativePaths.map((path) =>
        path.includes('/') ? new Directory(this, path.split('/')[0]) : new File(this.uri + path),
      );
    }
  }
  return { Directory, File, Paths: { appleSharedContainers: { 'group.example': { uri: 'file:///group/' } } } };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockSizesByUri.clear();
});

test('the installed expo-sharing writes to the directory that the adapter reads', () => {
  const swiftSource = readFileSync('node_modules/expo-sharing/ios/shared/ShareIntoFileStore.swift', 'utf8');

  expect(swiftSource).toContain('containerURL.appendingPathComponent("Library/Caches/expo-sharing"');
  expect(swiftSource).toContain('rootURL.appendingPathComponent(UUID().uuidString');
});

test('lists nothing before the first share creates the directory', async () => {
  expect(await sharedFiles.listFileUris()).toEqual([]);
});

test('lists the files of every share', async () => {
  const uris = [`${SHARE_DIRECTORY_URI}/A/receipt.pdf`, `${SHARE_DIRECTORY_URI}/B/receipt.pdf`];
  uris.forEach((uri) => mockSizesByUri.set(uri, 100));

  const listing = sharedFiles.listFileUris();
  jest.runAllTimers();

  expect(await listing).toEqual(uris);
});

test('omits a file whose size is still changing', async () => {
  mockSizesByUri.set(`${SHARE_DIRECTORY_URI}/A/receipt.pdf`, 100);

  const listing = sharedFiles.listFileUris();
  mockSizesByUri.set(`${SHARE_DIRECTORY_URI}/A/receipt.pdf`, 200);
  jest.runAllTimers();

  expect(await listing).toEqual([]);
});

test('does not clear the payloads while a file remains', async () => {
  mockSizesByUri.set(`${SHARE_DIRECTORY_URI}/A/receipt.pdf`, 100);

  await sharedFiles.clearIfEmpty();

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});
