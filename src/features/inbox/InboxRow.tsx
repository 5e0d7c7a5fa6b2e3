import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { InboxCapture } from '../../domain/attachments/attachment';
import { getAttachmentTitle, PROBLEM_LABELS } from '../../domain/attachments/describeAttachment';
import { formatDate, formatMonthDay } from '../../domain/dates/calendarDate';
import type { Clock } from '../../domain/dates/clock';
import { formatCents } from '../../domain/money/amounts';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Thumbnail } from '../../ui/Thumbnail';
import { readInbox } from '../../workflows/capture/readCapture';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import { deleteCapture, separateCapturePages } from '../../workflows/inbox/editCapture';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

const TYPE_SYMBOLS = { image: 'photo', pdf: 'doc.text', audio: 'waveform', other: 'doc' } as const;

function describeCapture({ problem, proposal, createdAt, pageCount }: InboxCapture, clock: Clock): string {
  const date = proposal?.date ? formatDate(proposal.date) : `Added ${formatMonthDay(clock.getLocalDate(createdAt))}`;
  return joinCaption(
    problem ? PROBLEM_LABELS[problem] : date,
    pageCount > 1 && formatCount(pageCount, 'page'),
    proposal?.isReturn && 'Return',
    proposal?.foreignCurrency && `In ${proposal.foreignCurrency}`,
  );
}

/** While `isEditing`, an options button replaces the amount, which moves to the subtitle. */
type InboxRowProps = { capture: InboxCapture; isEditing: boolean; onPress(): void };

export function InboxRow({ capture, isEditing, onPress }: InboxRowProps): ReactNode {
  const services = useServices();
  const { captureId, pageCount, proposal, thumbnailPath } = capture;
  const title = getAttachmentTitle(capture);
  const amount = proposal?.totalCents ? formatCents(proposal.totalCents) : undefined;
  const deleteMutation = useMutation({
    mutationFn: () => deleteCapture(services, captureId),
    onSuccess: useConfirmWithUndo(),
    meta: { errorTitle: 'Couldn’t delete this' },
  });
  const separateMutation = useMutation({
    mutationFn: () => separateCapturePages(services, captureId),
    onSuccess: () => void readInbox(services).catch(console.warn),
    meta: { errorTitle: 'Couldn’t separate these pages' },
  });

  async function showOptions(): Promise<void> {
    const separateAction = { label: `Separate into ${pageCount} receipts`, value: () => separateMutation.mutate() };
    const deleteAction = { label: 'Delete', value: () => deleteMutation.mutate(), isDestructive: true };
    const actions = pageCount > 1 ? [separateAction, deleteAction] : [deleteAction];
    const runAction = await services.dialogs.showActionSheet({ title, actions, cancelLabel: 'Cancel' });
    runAction?.();
  }

  return (
    <SwipeToDelete onDelete={deleteMutation.mutate}>
      <ListRow
        leading={
          <Thumbnail
            uri={thumbnailPath && getStoredFileUri(services.fileStorage, thumbnailPath)}
            symbol={TYPE_SYMBOLS[capture.type]}
          />
        }
        title={title}
        subtitle={joinCaption(isEditing && amount, describeCapture(capture, services.clock))}
        value={isEditing ? undefined : amount}
        trailing={
          isEditing && (
            <IconButton
              symbol="ellipsis.circle"
              label={`Options for ${title}`}
              color="textSecondary"
              onPress={showOptions}
            />
          )
        }
        onPress={onPress}
      />
    </SwipeToDelete>
  );
}
