import { registerRootComponent } from 'expo';
import { App } from './src/AppRoot';
import { appState } from './src/adapters/appState';
import { appearance } from './src/adapters/appearance';
import { audioPlayer } from './src/adapters/audioPlayer';
import { audioRecorder } from './src/adapters/audioRecorder';
import { authenticator } from './src/adapters/authenticator';
import { cloudContainer } from './src/adapters/cloudContainer';
import { contactPicker } from './src/adapters/contactPicker';
import { controls } from './src/adapters/controls';
import { dialogs } from './src/adapters/dialogs';
import { documentScanner } from './src/adapters/documentScanner';
import { filePicker } from './src/adapters/filePicker';
import { filePreviewer } from './src/adapters/filePreviewer';
import { fileStorage } from './src/adapters/fileStorage';
import { haptics } from './src/adapters/haptics';
import { idGenerator } from './src/adapters/idGenerator';
import { imageProcessor } from './src/adapters/imageProcessor';
import { installationMarker } from './src/adapters/installationMarker';
import { languageModel } from './src/adapters/languageModel';
import { locationTracker } from './src/adapters/locationTracker';
import { notifications } from './src/adapters/notifications';
import { pdfPrinter } from './src/adapters/pdfPrinter';
import { pdfRenderer } from './src/adapters/pdfRenderer';
import { photoPicker } from './src/adapters/photoPicker';
import { shareSheet } from './src/adapters/shareSheet';
import { sharedFiles } from './src/adapters/sharedFiles';
import { openSqliteConnection } from './src/adapters/sqliteConnection';
import { systemLinks } from './src/adapters/systemLinks';
import { textRecognizer } from './src/adapters/textRecognizer';
import { tripActivity } from './src/adapters/tripActivity';
import { zipArchiver } from './src/adapters/zipArchiver';
import { createDatabase } from './src/database/createDatabase';
import { createClock } from './src/domain/dates/clock';
import type { Services } from './src/services/services';
import { defineLocationTask } from './src/workflows/trips/locationTask';

const services: Services = {
  ...createDatabase(openSqliteConnection),
  appearance,
  appState,
  audioPlayer,
  audioRecorder,
  authenticator,
  clock: createClock(Date.now, 'system'),
  cloudContainer,
  contactPicker,
  controls,
  dialogs,
  documentScanner,
  filePicker,
  filePreviewer,
  fileStorage,
  haptics,
  idGenerator,
  imageProcessor,
  installationMarker,
  languageModel,
  locationTracker,
  notifications,
  pdfPrinter,
  pdfRenderer,
  photoPicker,
  sharedFiles,
  shareSheet,
  systemLinks,
  textRecognizer,
  tripActivity,
  unlockedBusinessIds: new Set(),
  zipArchiver,
};

// expo-task-manager delivers queued fixes before any screen mounts, and unregisters a task that is not defined by then.
defineLocationTask(services);

registerRootComponent(() => <App services={services} />);
