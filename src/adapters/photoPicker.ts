import { launchImageLibraryAsync } from 'expo-image-picker';
import { getErrorCode } from '../domain/errors/errorCode';
import { UserFacingError } from '../domain/errors/userFacingError';
import type { PhotoPicker } from '../services/photoPicker';

const UNREADABLE_PHOTO_MESSAGE =
  'A photo couldn’t be loaded, so none was added. If it is in iCloud, go online and choose the photos again.';

export const photoPicker: PhotoPicker = {
  // The system picker runs outside the app and needs no photo library permission.
  async pickPhotos() {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      });
      return assets?.map((asset) => asset.uri) ?? [];
    } catch (error) {
      // expo-image-picker rejects the whole selection when one asset fails to load.
      if (getErrorCode(error) !== 'ERR_FAILED_TO_READ_IMAGE') throw error;
      throw new UserFacingError(UNREADABLE_PHOTO_MESSAGE, { cause: error });
    }
  },
};
