import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ABSENT_FILE_LABELS, getAttachmentTitle } from '../../domain/attachments/describeAttachment';
import { formatMemoDuration } from '../../domain/voiceMemos/voiceMemo';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import type { EditorAttachment } from '../../workflows/attachments/listEditorAttachments';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import {
  type EditorAttachmentProps,
  useDeleteAttachmentMutation,
  useEditorAttachmentsQuery,
} from '../attachments/queries';
import { useServices } from '../shell/servicesContext';
import { RECORDING_MUTATION_KEY } from './VoiceMemoChip';

/** Plays the file at `filePath` while it is not null, and returns the position. `setPlayingPath` must be stable. */
function usePlayback(filePath: string | null, setPlayingPath: (filePath: null) => void): number {
  const { audioPlayer, dialogs, fileStorage } = useServices();
  const [positionMs, setPositionMs] = useState(0);
  useEffect(() => {
    if (filePath === null) return;
    const stopPlayback = audioPlayer.startPlayback(getStoredFileUri(fileStorage, filePath), (status) => {
      if (status.state === 'playing') setPositionMs(status.positionMs);
      else setPlayingPath(null);
      if (status.state === 'failed') {
        const message = 'The recording may be damaged, or a call may be using the speaker.';
        void dialogs.showAlert({ title: 'Couldn’t play this memo', message, cancelLabel: 'OK' });
      }
    });
    return () => {
      stopPlayback();
      setPositionMs(0);
    };
  }, [audioPlayer, dialogs, filePath, fileStorage, setPlayingPath]);
  return positionMs;
}

type VoiceMemoRowProps = { memo: EditorAttachment; isPlaying: boolean; setPlayingPath(filePath: string | null): void };

function VoiceMemoRow({ memo, isPlaying, setPlayingPath }: VoiceMemoRowProps): ReactNode {
  const positionMs = usePlayback(isPlaying ? memo.filePath : null, setPlayingPath);
  const deleteMutation = useDeleteAttachmentMutation();
  const times = [isPlaying ? positionMs : null, memo.durationMs].filter((ms) => ms !== null).map(formatMemoDuration);

  function deleteMemo(): void {
    setPlayingPath(null);
    deleteMutation.mutate(memo.id);
  }

  const playButton = isPlaying ? (
    <IconButton symbol="stop.fill" label="Stop voice memo" onPress={() => setPlayingPath(null)} />
  ) : (
    <IconButton symbol="play.fill" label="Play voice memo" onPress={() => setPlayingPath(memo.filePath)} />
  );
  return (
    <ListRow
      symbol="waveform"
      title={getAttachmentTitle(memo)}
      subtitle={memo.fileStatus === 'present' ? times.join(' of ') : ABSENT_FILE_LABELS[memo.fileStatus]}
      trailing={
        <>
          {memo.fileStatus === 'present' && playButton}
          <IconButton symbol="trash" label="Delete voice memo" color="textSecondary" onPress={deleteMemo} />
        </>
      }
    />
  );
}

/** The voice memos of an editor. One plays at a time, and none during a recording. */
export function VoiceMemoSection(props: EditorAttachmentProps): ReactNode {
  const memos = (useEditorAttachmentsQuery(props).data ?? []).filter(({ type }) => type === 'audio');
  const [playingPath, setPlayingPath] = useState<string | null>(null);
  const isRecording = useIsMutating({ mutationKey: RECORDING_MUTATION_KEY }) > 0;
  if (isRecording && playingPath !== null) setPlayingPath(null);
  if (memos.length === 0) return null;
  return (
    <ListSection>
      {memos.map((memo) => (
        <VoiceMemoRow
          key={memo.id}
          memo={memo}
          isPlaying={memo.filePath === playingPath}
          setPlayingPath={setPlayingPath}
        />
      ))}
    </ListSection>
  );
}
