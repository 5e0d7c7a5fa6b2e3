import type { Dialogs } from '../../src/services/dialogs';
import type { FilePreviewer } from '../../src/services/filePreviewer';

export function createFakeFilePreviewer(dialogs: Dialogs): FilePreviewer {
  return {
    async previewFile(_uri, title) {
      void dialogs.showAlert({ title: 'On an iPhone, Quick Look opens', message: title, cancelLabel: 'OK' });
      return true;
    },
  };
}
