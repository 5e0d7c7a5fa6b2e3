import type { HostFile } from '../fakes/host';

/** Opens the browser's file chooser. */
export async function chooseFiles(): Promise<HostFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.fromAsync(input.files ?? [], async (file) => ({
    name: file.name,
    bytes: new Uint8Array(await file.arrayBuffer()),
  }));
}

export function downloadFile({ name, bytes }: HostFile): void {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
