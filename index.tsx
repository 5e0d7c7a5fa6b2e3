import { registerRootComponent } from 'expo';
import { App } from './src/AppRoot';
import { appState } from './src/adapters/appState';
import { appearance } from './src/adapters/appearance';
import { authenticator } from './src/adapters/authenticator';
import { controls } from './src/adapters/controls';
import { dialogs } from './src/adapters/dialogs';
import { documentScanner } from './src/adapters/documentScanner';
import { filePicker } from './src/adapters/filePicker';
import { fileStorage } from './src/adapters/fileStorage';
import { haptics } from './src/adapters/haptics';
import { idGenerator } from './src/adapters/idGenerator';
import { imageProcessor } from './src/adapters/imageProcessor';
import { notifications } from './src/adapters/notifications';
import { pdfPrinter } from './src/adapters/pdfPrinter';
import { photoPicker } from './src/adapters/photoPicker';
import { shareSheet } from './src/adapters/shareSheet';
import { openSqliteConnection } from './src/adapters/sqliteConnection';
import { systemLinks } from './src/adapters/systemLinks';
import { textRecognizer } from './src/adapters/textRecognizer';
import { zipArchiver } from './src/adapters/zipArchiver';
import { createDatabase } from './src/database/createDatabase';
import { createClock } from './src/domain/dates/clock';
import type { Services } from './src/services/services';

const services: Services = {
  ...createDatabase(openSqliteConnection),
  appearance,
  appState,
  authenticator,
  clock: createClock(Date.now, 'system'),
  controls,
  dialogs,
  documentScanner,
  filePicker,
  fileStorage,
  haptics,
  idGenerator,
  imageProcessor,
  notifications,
  pdfPrinter,
  photoPicker,
  shareSheet,
  systemLinks,
  textRecognizer,
  unlockedBusinessIds: new Set(),
  zipArchiver,
};

registerRootComponent(() => <App services={services} />);
