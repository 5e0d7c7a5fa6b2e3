import type { ReactNode } from 'react';
import type { DialogAction } from '../../services/dialogs';
import { Chip } from '../../ui/Chip';
import { CaptureProgress } from '../capture/CaptureProgress';
import { type CaptureSource, useCaptureMutation } from '../capture/useCaptureMutation';
import { useServices } from '../shell/servicesContext';
import { VoiceMemoChip } from '../voiceMemos/VoiceMemoChip';

const SOURCE_ACTIONS: DialogAction<CaptureSource>[] = [
  { label: 'Scan receipt', value: 'camera' },
  { label: 'Choose photos', value: 'photos' },
  { label: 'Choose files', value: 'files' },
];

/** The editor's chips that add an attachment. `onCapture` is called for each one, once it is stored. */
export function AttachmentChips({ onCapture }: { onCapture(captureId: string): void }): ReactNode {
  const { dialogs } = useServices();
  const captureMutation = useCaptureMutation(onCapture, { isForOneItem: true });

  async function chooseSource(): Promise<void> {
    if (captureMutation.isPending) return;
    const source = await dialogs.showActionSheet({
      title: 'Add a receipt',
      actions: SOURCE_ACTIONS,
      cancelLabel: 'Cancel',
    });
    if (source !== null) captureMutation.mutate(source);
  }

  return (
    <>
      <Chip
        label={captureMutation.isPending ? 'Adding…' : 'Receipt'}
        accessibilityLabel="Add receipt"
        symbol="paperclip"
        onPress={chooseSource}
      />
      <VoiceMemoChip onCapture={onCapture} />
      <CaptureProgress mutation={captureMutation} />
    </>
  );
}
