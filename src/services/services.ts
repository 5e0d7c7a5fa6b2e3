import type { Database } from '../database/schema';
import type { Clock } from '../domain/dates/clock';
import type { AppState } from './appState';
import type { Appearance } from './appearance';
import type { Authenticator } from './authenticator';
import type { Controls } from './controls';
import type { DatabaseChanges } from './databaseChanges';
import type { Dialogs } from './dialogs';
import type { DocumentScanner } from './documentScanner';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageProcessor } from './imageProcessor';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { SystemLinks } from './systemLinks';
import type { TextRecognizer } from './textRecognizer';
import type { ZipArchiver } from './zipArchiver';

/** Everything that the app needs from its host. An entry point builds it and hands it to `App`. */
export type Services = {
  appearance: Appearance;
  appState: AppState;
  authenticator: Authenticator;
  clock: Clock;
  controls: Controls;
  database: Database;
  databaseChanges: DatabaseChanges;
  dialogs: Dialogs;
  documentScanner: DocumentScanner;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageProcessor: ImageProcessor;
  notifications: Notifications;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  textRecognizer: TextRecognizer;
  /** The locked businesses that the owner has unlocked since the app came to the foreground. Never stored. */
  unlockedBusinessIds: Set<string>;
  zipArchiver: ZipArchiver;
};
