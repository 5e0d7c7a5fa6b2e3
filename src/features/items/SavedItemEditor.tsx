import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { Item } from '../../domain/items/item';
import { getItemFormValues } from '../../domain/items/itemForm';
import { loadItem } from '../../workflows/items/loadItem';
import { EditorLoader } from '../editors/EditorScreen';
import { useServices } from '../shell/servicesContext';
import { ItemEditor } from './ItemEditor';
import { LockedSplitScreen } from './LockedSplitScreen';

export function SavedItemEditor({ itemId }: { itemId: string }): ReactNode {
  const services = useServices();
  const query = useQuery({ queryKey: ['savedItem', itemId], queryFn: () => loadItem(services, itemId) });
  // When one business of an open split locks again, the editor stays mounted behind its gate and keeps what was typed.
  const [openedItem, setOpenedItem] = useState<Item>();
  if (query.data && 'item' in query.data && query.data.item !== openedItem) setOpenedItem(query.data.item);

  return (
    <EditorLoader query={query}>
      {(data) => {
        if (openedItem)
          return (
            <ItemEditor
              item={openedItem}
              defaultValues={getItemFormValues(openedItem)}
              draftHref={`/item?id=${itemId}`}
            />
          );
        return 'visiblePart' in data && <LockedSplitScreen part={data.visiblePart} />;
      }}
    </EditorLoader>
  );
}
