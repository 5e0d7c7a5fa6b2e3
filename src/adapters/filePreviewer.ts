import { File } from 'expo-file-system';
import type { FilePreviewer } from '../services/filePreviewer';

export const filePreviewer: FilePreviewer = {
  async previewFile(uri, title) {
    const file = new File(uri);
    if (!(await file.canPreview())) return false;
    await file.preview({ title });
    return true;
  },
};
