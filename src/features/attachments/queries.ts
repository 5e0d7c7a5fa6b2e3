import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Attachment } from '../../domain/attachments/attachment';
import { listEditorAttachments } from '../../workflows/attachments/listEditorAttachments';
import { useServices } from '../shell/servicesContext';

/** Identifies the attachments of an editor. The item need not be saved yet. */
export type EditorAttachmentProps = { itemId: string; captureIds: string[] };

export function useEditorAttachmentsQuery({ itemId, captureIds }: EditorAttachmentProps): UseQueryResult<Attachment[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['editorAttachments', itemId, captureIds],
    queryFn: () => listEditorAttachments(services, itemId, captureIds),
    placeholderData: keepPreviousData,
  });
}
