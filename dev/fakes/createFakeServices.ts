import { createDatabase } from '../../src/database/createDatabase';
import type { Services } from '../../src/services/services';
import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeAuthenticator } from './authenticator';
import { createFakeDialogs, type FakeDialogs } from './dialogs';
import { createFakeDocumentScanner } from './documentScanner';
import { createFakeFilePicker } from './filePicker';
import { chooseTemporaryFiles, deliverStoredFile, type Host } from './host';
import { createFakeImageProcessor } from './imageProcessor';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePdfPrinter } from './pdfPrinter';
import { readRecordedLines } from './receiptImage';
import { createFakeZipArchiver } from './zipArchiver';

/** Every service that needs no React, with the extra methods that drive a fake. */
export type FakeServices = Omit<Services, 'controls'> & {
  appState: FakeAppState;
  dialogs: FakeDialogs;
  notifications: FakeNotifications;
};

export function createFakeServices(host: Host): FakeServices {
  const { clock, fileStorage, idGenerator } = host;
  const dialogs = createFakeDialogs();

  async function announceLink(destination: string): Promise<void> {
    await dialogs.showAlert({ title: 'On an iPhone, this opens', message: destination, cancelLabel: 'OK' });
  }

  return {
    ...createDatabase(host.openConnection),
    appearance: { applyTheme: () => {} },
    appState: createFakeAppState(),
    authenticator: createFakeAuthenticator(dialogs),
    clock,
    dialogs,
    documentScanner: createFakeDocumentScanner(host, dialogs),
    filePicker: createFakeFilePicker(host),
    fileStorage,
    haptics: { playSuccess: () => {} },
    idGenerator,
    imageProcessor: createFakeImageProcessor(host),
    notifications: createFakeNotifications(),
    pdfPrinter: createFakePdfPrinter(host),
    photoPicker: { pickPhotos: () => chooseTemporaryFiles(host) },
    shareSheet: { shareFile: (uri) => deliverStoredFile(host, uri) },
    systemLinks: { openSettings: () => announceLink('Settings'), openUrl: announceLink },
    textRecognizer: { recognizeText: async (uri) => readRecordedLines(await fileStorage.readFile(uri)) },
    unlockedBusinessIds: new Set(),
    zipArchiver: createFakeZipArchiver(fileStorage),
  };
}
