import type { Services } from '../../services/services';
import { importFiles, type ImportOptions, type ImportResult } from './importFiles';
import type { CaptureServices } from './storeCapture';

export async function importPickedPhotos(
  services: CaptureServices & Pick<Services, 'photoPicker'>,
  options?: ImportOptions,
): Promise<ImportResult> {
  const uris = await services.photoPicker.pickPhotos();
  return importFiles(
    services,
    uris.map((uri) => ({ origin: 'photoLibrary', uri })),
    options,
  );
}

export async function importPickedFiles(
  services: CaptureServices & Pick<Services, 'filePicker'>,
  options?: ImportOptions,
): Promise<ImportResult> {
  const uris = await services.filePicker.pickFiles({ allowsMultiple: true });
  return importFiles(
    services,
    uris.map((uri) => ({ origin: 'file', uri })),
    options,
  );
}
