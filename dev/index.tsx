import '@expo/metro-runtime';
import { Buffer } from 'buffer';
import { registerRootComponent } from 'expo';
import { App } from '../src/AppRoot';
import { createClock } from '../src/domain/dates/clock';
import type { Services } from '../src/services/services';
import { defineLocationTask } from '../src/workflows/trips/locationTask';
import { createBrowserFileStorage, deleteBrowserStorage, startFileWorker } from './browser/fileStorage';
import { chooseFiles, downloadFile } from './browser/fileTransfer';
import { shareDroppedFiles } from './browser/shareDroppedFiles';
import { openBrowserConnection } from './browser/sqliteConnection';
import { seedDemoData } from './demo/seedDemoData';
import { DialogHost } from './fakes/DialogHost';
import { fakeControls } from './fakes/controls';
import { createFakeServices } from './fakes/createFakeServices';
import { replayDrive } from './fakes/replayDrive';

// jpeg-js returns a Buffer.
globalThis.Buffer = Buffer;

const DEMO_SEEDED_KEY = 'isDemoSeeded';
const isDemo = process.env.EXPO_PUBLIC_DEMO === '1';
const storageName = isDemo ? 'demo' : 'preview';

async function startPreview(): Promise<void> {
  const needsDemoData = isDemo && localStorage.getItem(DEMO_SEEDED_KEY) === null;
  // A reload during seeding leaves part of the demo behind.
  if (needsDemoData) await deleteBrowserStorage(storageName);
  await startFileWorker();
  const fileStorage = createBrowserFileStorage(storageName);
  const fakes = createFakeServices({
    clock: createClock(Date.now, 'system'),
    idGenerator: { generateId: () => crypto.randomUUID() },
    fileStorage,
    openConnection: async () => openBrowserConnection(storageName),
    chooseFiles,
    deliverFile: downloadFile,
  });
  const services: Services = { ...fakes, controls: fakeControls };
  defineLocationTask(services);
  replayDrive(fakes);
  shareDroppedFiles(fakes);
  if (needsDemoData) {
    document.body.classList.add('seeding');
    await seedDemoData(services);
    localStorage.setItem(DEMO_SEEDED_KEY, 'true');
  }

  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogHost dialogs={fakes.dialogs} />
    </>
  ));
}

// SQLite's storage in the browser admits one connection, so the first tab holds this lock until it closes.
navigator.locks
  .request(storageName, { signal: AbortSignal.timeout(3_000) }, () => new Promise(() => void startPreview()))
  .catch(() => document.body.replaceChildren('The preview is open in another tab. Close that tab, then reload.'));
