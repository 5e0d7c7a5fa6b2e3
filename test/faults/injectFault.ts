import { createTestServices } from '../createTestServices';

/** The services that read or write files. Each call of one of their methods is one operation. */
const FILE_SERVICE_NAMES = [
  'cloudContainer',
  'filePicker',
  'fileStorage',
  'imageProcessor',
  'pdfPrinter',
  'pdfRenderer',
  'sharedFiles',
  'zipArchiver',
];

function interceptMethods(target, beforeCall) {
  function wrapMethod(methodName) {
    return async (...parameters) => {
      await beforeCall(methodName, parameters);
      return target[methodName](...parameters);
    };
  }
  const methodNames = Object.keys(target).filter((name) => typeof target[name] === 'function');
  return { ...target, ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)])) };
}

/**
 * Opens the app on `storage`, with services that log every file and database operation in `operations`. The operation
 * at `faultIndex` fails. In the mode 'crash', so does every later one.
 */
export async function injectFault(storage, { faultIndex, mode }) {
  const operations = [];
  let isOpen = false;

  async function beforeCall(methodName, [firstParameter = '', secondParameter]) {
    if (!isOpen) return;
    const index = operations.length;
    operations.push(`${methodName} ${String(firstParameter).trim()}`);
    if (index === faultIndex && methodName === 'writeFile') await fileStorage.writeFile(firstParameter, 'partial');
    if (index === faultIndex && methodName === 'copyFile') await fileStorage.writeFile(secondParameter, 'partial');
    if (index === faultIndex || (mode === 'crash' && index > faultIndex)) {
      throw new Error(`Injected ${mode} at operation ${index}`);
    }
  }

  const services = createTestServices({
    storage: { ...storage, connection: interceptMethods(storage.connection, beforeCall) },
  });
  const { database, fileStorage } = services;
  for (const name of FILE_SERVICE_NAMES) services[name] = interceptMethods(services[name], beforeCall);
  await database.selectFrom('setting').selectAll().execute();
  isOpen = true;
  return { services, operations };
}
