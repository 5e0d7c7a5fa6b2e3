import { createDatabase } from '../../src/database/createDatabase';
import type { Services } from '../../src/services/services';
import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeAudioPlayer } from './audio';
import { createFakeAudioRecorder, type FakeAudioRecorder } from './audio';
import { createFakeAuthenticator } from './authenticator';
import { createFakeCloudContainer } from './cloudContainer';
import { createFakeContactPicker } from './contactPicker';
import { createFakeDialogs, type FakeDialogs } from './dialogs';
import { createFakeDocumentScanner } from './documentScanner';
import { createFakeFilePicker } from './filePicker';
import { createFakeFilePreviewer } from './filePreviewer';
import { chooseTemporaryFiles, deliverStoredFile, type Host } from './host';
import { createFakeImageProcessor } from './imageProcessor';
import { createFakeInstallationMarker } from './installationMarker';
import { createFakeLanguageModel, type FakeLanguageModel } from './languageModel';
import { createFakeLocationTracker, type FakeLocationTracker } from './locationTracker';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePdfPrinter } from './pdfPrinter';
import { createFakePdfRenderer } from './pdfRenderer';
import { readRecordedLines } from './receiptImage';
import { createFakeSharedFiles, type FakeSharedFiles } from './sharedFiles';
import { createFakeTripActivity, type FakeTripActivity } from './tripActivity';
import { createFakeZipArchiver } from './zipArchiver';

/** Every service that needs no React, with the extra methods that drive a fake. */
export type FakeServices = Omit<Services, 'controls'> & {
  appState: FakeAppState;
  audioRecorder: FakeAudioRecorder;
  dialogs: FakeDialogs;
  languageModel: FakeLanguageModel;
  locationTracker: FakeLocationTracker;
  notifications: FakeNotifications;
  sharedFiles: FakeSharedFiles;
  tripActivity: FakeTripActivity;
};

export function createFakeServices(host: Host): FakeServices {
  const { clock, fileStorage, idGenerator } = host;
  const appState = createFakeAppState();
  const dialogs = createFakeDialogs();

  async function announceLink(destination: string): Promise<void> {
    await dialogs.showAlert({ title: 'On an iPhone, this opens', message: destination, cancelLabel: 'OK' });
  }

  return {
    ...createDatabase(host.openConnection),
    appearance: { applyTheme: () => {} },
    appState,
    audioPlayer: createFakeAudioPlayer(host),
    audioRecorder: createFakeAudioRecorder(host),
    authenticator: createFakeAuthenticator(dialogs),
    clock,
    cloudContainer: createFakeCloudContainer(fileStorage),
    contactPicker: createFakeContactPicker(dialogs),
    dialogs,
    documentScanner: createFakeDocumentScanner(host, dialogs),
    filePicker: createFakeFilePicker(host),
    filePreviewer: createFakeFilePreviewer(dialogs),
    fileStorage,
    haptics: { playSuccess: () => {} },
    idGenerator,
    imageProcessor: createFakeImageProcessor(host),
    installationMarker: createFakeInstallationMarker(fileStorage),
    languageModel: createFakeLanguageModel(),
    locationTracker: createFakeLocationTracker(),
    notifications: createFakeNotifications(),
    pdfPrinter: createFakePdfPrinter(host),
    pdfRenderer: createFakePdfRenderer(fileStorage),
    photoPicker: { pickPhotos: () => chooseTemporaryFiles(host) },
    sharedFiles: createFakeSharedFiles(host),
    shareSheet: { shareFile: (uri) => deliverStoredFile(host, uri) },
    systemLinks: { openSettings: () => announceLink('Settings'), openUrl: announceLink },
    textRecognizer: { recognizeText: async (uri) => readRecordedLines(await fileStorage.readFile(uri)) },
    tripActivity: createFakeTripActivity(appState),
    unlockedBusinessIds: new Set(),
    zipArchiver: createFakeZipArchiver(fileStorage),
  };
}
