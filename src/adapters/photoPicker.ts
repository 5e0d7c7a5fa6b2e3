import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../services/photoPicker';

export const photoPicker: PhotoPicker = {
  // The system picker runs outside the app and needs no photo library permission.
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
