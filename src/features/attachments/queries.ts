import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isViewable } from '../../domain/attachments/attachment';
import { deleteAttachment } from '../../workflows/attachments/editAttachment';
import { type EditorAttachment, listEditorAttachments } from '../../workflows/attachments/listEditorAttachments';
import { loadPageImage, type PageImage } from '../../workflows/attachments/openAttachment';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

/** Identifies the attachments of an editor. The item need not be saved yet. */
export type EditorAttachmentProps = { itemId: string; captureIds: string[] };

export function useEditorAttachmentsQuery({
  itemId,
  captureIds,
}: EditorAttachmentProps): UseQueryResult<EditorAttachment[]> {
  const services = useServices();
  return useQuery({
    // The first element refetches the query after each sync, which may have delivered a file.
    queryKey: ['sync_state', 'editorAttachments', itemId, captureIds],
    queryFn: () => listEditorAttachments(services, itemId, captureIds),
    placeholderData: keepPreviousData,
  });
}

export function canDrawAttachment(attachment: EditorAttachment): boolean {
  return attachment.fileStatus === 'present' && isViewable(attachment);
}

export function usePageImageQuery(attachment: EditorAttachment, pageIndex: number): UseQueryResult<PageImage> {
  const services = useServices();
  return useQuery({
    queryKey: ['pageImage', attachment.id, pageIndex],
    queryFn: () => loadPageImage(services, attachment, pageIndex),
    // A file never changes, so a loaded page is not rendered again when a commit invalidates every query.
    enabled: ({ state }) => canDrawAttachment(attachment) && state.data === undefined,
  });
}

export function useDeleteAttachmentMutation(): UseMutationResult<UndoableResult, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (id: string) => deleteAttachment(services, id),
    onSuccess: useConfirmWithUndo(),
    meta: { errorTitle: 'Couldn’t remove this' },
  });
}
