import { Directory, File } from 'expo-file-system';
import { getErrorCode } from '../domain/errors/errorCode';
import { removeTrailingSlash } from '../domain/files/uris';
import type { FilePicker } from '../services/filePicker';

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple, mimeTypes }) {
    const { result } = allowsMultiple
      ? await File.pickFileAsync({ multipleFiles: true, mimeTypes })
      : await File.pickFileAsync({ multipleFiles: false, mimeTypes });
    return [result ?? []].flat().map((file) => file.uri);
  },

  async pickDirectory(initialUri) {
    try {
      return removeTrailingSlash((await Directory.pickDirectoryAsync(initialUri ?? undefined)).uri);
    } catch (error) {
      if (getErrorCode(error) === 'ERR_FILE_PICKING_CANCELLED') return null;
      throw error;
    }
  },

  copyIntoDirectory: async (fileUri, directoryUri) => new File(fileUri).copy(new Directory(directoryUri)),
};
