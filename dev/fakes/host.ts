import { getFileName } from '../../src/domain/files/uris';
import type { Services } from '../../src/services/services';
import type { SqliteConnection } from '../../src/services/sqliteConnection';

export type HostFile = { name: string; bytes: Uint8Array };

/** What differs between the browser and Node. Every fake is written once on top of it. */
export type Host = Pick<Services, 'clock' | 'fileStorage' | 'idGenerator'> & {
  openConnection(): Promise<SqliteConnection>;
  /** Stands for any system picker. An empty list is a cancel. */
  chooseFiles(): Promise<HostFile[]>;
  /** Receives a file that leaves the app. */
  deliverFile(file: HostFile): void;
};

/** Writes `file` to a new temporary directory, as a native module would, and returns its URI. */
export async function writeTemporaryFile(
  { fileStorage, idGenerator }: Pick<Host, 'fileStorage' | 'idGenerator'>,
  file: HostFile,
): Promise<string> {
  const directoryUri = `${fileStorage.temporaryDirectoryUri}/${idGenerator.generateId()}`;
  const fileUri = `${directoryUri}/${encodeURIComponent(file.name)}`;
  await fileStorage.createDirectory(directoryUri);
  await fileStorage.writeFile(fileUri, file.bytes);
  return fileUri;
}

export async function chooseTemporaryFiles(host: Host): Promise<string[]> {
  const uris: string[] = [];
  for (const file of await host.chooseFiles()) uris.push(await writeTemporaryFile(host, file));
  return uris;
}

export async function deliverStoredFile(host: Host, uri: string): Promise<void> {
  host.deliverFile({ name: getFileName(uri), bytes: await host.fileStorage.readFile(uri) });
}
