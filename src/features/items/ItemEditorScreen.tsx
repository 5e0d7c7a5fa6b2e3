import type { ReactNode } from 'react';
import { z } from 'zod';
import { calendarDateSchema } from '../../domain/dates/calendarDate';
import { itemKindSchema } from '../../domain/items/item';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { NewItemEditor } from './NewItemEditor';
import { SavedItemEditor } from './SavedItemEditor';

const paramsSchema = z.object({
  id: optionalTextParam,
  kind: itemKindSchema.optional().catch(undefined),
  captureId: optionalTextParam,
  purchaseId: optionalTextParam,
  businessId: optionalTextParam,
  categoryId: optionalTextParam,
  eventId: optionalTextParam,
  date: calendarDateSchema.optional().catch(undefined),
});

export function ItemEditorScreen(): ReactNode {
  const { id, ...request } = useRouteParams(paramsSchema);
  // A link can change the parameters of an open screen. The keys give the new record a form of its own.
  return id ? (
    <SavedItemEditor key={id} itemId={id} />
  ) : (
    <NewItemEditor key={JSON.stringify(request)} request={request} />
  );
}
