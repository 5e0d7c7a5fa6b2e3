import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { describeError } from '../../domain/errors/userFacingError';
import { formatMemoDuration } from '../../domain/voiceMemos/voiceMemo';
import type { Services } from '../../services/services';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SourceFile } from '../../workflows/capture/convertFile';
import { storeCapture } from '../../workflows/capture/storeCapture';
import { recordVoiceMemo } from '../../workflows/voiceMemos/recordVoiceMemo';
import { useServices } from '../shell/servicesContext';
import { useAbortController } from '../shell/useAbortController';

export const RECORDING_MUTATION_KEY = ['recordVoiceMemo'];

/** `recording` has no other copy, so a failure is retried until the owner discards it, which returns null. */
async function storeWithRetry(services: Services, recording: SourceFile): Promise<string | null> {
  try {
    return await storeCapture(services, [recording]);
  } catch (error) {
    const shouldDiscard = await services.dialogs.showAlert({
      title: 'Couldn’t save this memo',
      message: describeError(error),
      actions: [{ label: 'Discard', value: true, isDestructive: true }],
      cancelLabel: 'Try again',
    });
    return shouldDiscard ? null : storeWithRetry(services, recording);
  }
}

/** Starts recording at a tap. However the recording ends, it is stored and passed to `onCapture`. */
export function VoiceMemoChip({ onCapture }: { onCapture(captureId: string): void }): ReactNode {
  const services = useServices();
  const [durationMs, setDurationMs] = useState<number | null>(null);
  const { createSignal, abortOperation: stopRecording } = useAbortController();

  const { mutate, isPending } = useMutation({
    mutationKey: RECORDING_MUTATION_KEY,
    mutationFn: async (stopSignal: AbortSignal) =>
      storeWithRetry(services, await recordVoiceMemo(services, { stopSignal, onProgress: setDurationMs })),
    onSuccess(captureId) {
      if (captureId !== null) onCapture(captureId);
    },
    onSettled: () => setDurationMs(null),
    meta: { errorTitle: 'Couldn’t record' },
  });

  function startRecording(): void {
    if (isPending) return;
    Keyboard.dismiss();
    mutate(createSignal());
  }

  return (
    <>
      <Chip label="Memo" accessibilityLabel="Record voice memo" symbol="mic" onPress={startRecording} />
      {durationMs !== null && (
        <Sheet title="Voice memo" closeLabel="Done" onClose={stopRecording}>
          <View style={styles.status}>
            <Icon name="waveform" size={56} color="danger" />
            <Text role="timer" variant="figure" isNumeric>
              {formatMemoDuration(durationMs)}
            </Text>
            <Text variant="secondary" isCentered>
              Recording. Say what this was for.
            </Text>
          </View>
          <Button
            variant="filled"
            label="Stop"
            accessibilityLabel="Stop recording"
            symbol="stop.fill"
            onPress={stopRecording}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 3 * SPACING.xl },
});
