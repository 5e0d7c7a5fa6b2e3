import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Attachment } from '../../domain/attachments/attachment';
import type { Item } from '../../domain/items/item';
import { loadBusinessScope } from '../../workflows/businesses/businessScope';
import { listEditorAttachments, loadItem } from '../../workflows/items/loadItem';
import { useServices } from '../shell/servicesContext';

export function useItemEditorQuery(
  itemId: string | undefined,
): UseQueryResult<{ item: Item | null; defaultBusinessId: string }> {
  const services = useServices();
  return useQuery({
    queryKey: ['itemEditor', itemId],
    queryFn: async () => ({
      item: itemId ? await loadItem(services, itemId) : null,
      defaultBusinessId: (await loadBusinessScope(services)).defaultBusinessId ?? '',
    }),
  });
}

export function useEditorAttachmentsQuery(itemId: string, captureIds: string[]): UseQueryResult<Attachment[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['editorAttachments', itemId, captureIds],
    queryFn: () => listEditorAttachments(services, itemId, captureIds),
  });
}
