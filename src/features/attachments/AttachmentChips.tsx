import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { useCaptureMutation } from '../capture/useCaptureMutation';

/** The editor's chips that add an attachment. `onCapture` is called once it is stored. */
export function AttachmentChips({ onCapture }: { onCapture(captureId: string): void }): ReactNode {
  const { mutate } = useCaptureMutation(onCapture);
  return (
    <>
      <Chip label="Scan receipt" symbol="doc.viewfinder" onPress={() => mutate('camera')} />
      <Chip label="Choose photo" symbol="photo" onPress={() => mutate('photos')} />
    </>
  );
}
