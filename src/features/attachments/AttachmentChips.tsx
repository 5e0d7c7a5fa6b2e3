import type { ReactNode } from 'react';
import type { DialogAction } from '../../services/dialogs';
import { Chip } from '../../ui/Chip';
import { CaptureProgress } from '../capture/CaptureProgress';
import type { CaptureMutation, CaptureSource } from '../capture/useCaptureMutation';
import { useServices } from '../shell/servicesContext';
import { VoiceMemoChip } from '../voiceMemos/VoiceMemoChip';

const SOURCE_ACTIONS: DialogAction<CaptureSource>[] = [
  { label: 'Scan receipt', value: 'camera' },
  { label: 'Choose photos', value: 'photos' },
  { label: 'Choose files', value: 'files' },
];

type AttachmentChipsProps = { captureMutation: CaptureMutation; onMemoStored(captureId: string): void };

/** The editor's chips that add a receipt or a voice memo. */
export function AttachmentChips({ captureMutation, onMemoStored }: AttachmentChipsProps): ReactNode {
  const { dialogs } = useServices();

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
      <VoiceMemoChip onCapture={onMemoStored} />
      <CaptureProgress mutation={captureMutation} />
    </>
  );
}
