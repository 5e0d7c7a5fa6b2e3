import { router } from 'expo-router';
import type { FakeAppState } from '../fakes/appState';
import type { FakeSharedFiles } from '../fakes/sharedFiles';

/** Treats files that are dropped on the page as sent through the share sheet. */
export function shareDroppedFiles(fakes: { appState: FakeAppState; sharedFiles: FakeSharedFiles }): void {
  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', async (event) => {
    const files = [...(event.dataTransfer?.files ?? [])];
    if (files.length === 0) return;
    event.preventDefault();
    for (const file of files) {
      await fakes.sharedFiles.receiveFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
    }
    router.navigate('/inbox');
    fakes.appState.setStatus('active');
  });
}
