import { findLinkedTemplateId, listSettlements } from '../../database/recurringRepository';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { Item } from '../../domain/items/item';
import { getItemFormValues } from '../../domain/items/itemForm';
import type { Settlement } from '../../domain/recurring/dueDates';
import type { RecurringTemplate } from '../../domain/recurring/recurringTemplate';
import {
  createTemplateFormValues,
  getTemplateFormValues,
  type TemplateFormValues,
} from '../../domain/recurring/templateForm';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { loadNewItemValues } from '../items/loadNewItemValues';
import { loadRecord } from '../records/loadRecord';

/** `id` edits a template, and `itemId` makes one from an item. */
export type TemplateRequest = { id?: string; itemId?: string };

export type TemplateEditorData = {
  template: RecurringTemplate | null;
  sourceItem: Item | null;
  settlements: Settlement[];
  defaultValues: TemplateFormValues;
};

/** An item that already records a bill opens that bill, instead of starting a second one. */
export async function loadTemplateEditor(
  services: AccessServices & Pick<Services, 'clock'>,
  { id, itemId }: TemplateRequest,
): Promise<TemplateEditorData> {
  const templateId = id ?? (itemId && (await findLinkedTemplateId(services.database, itemId)));
  if (templateId) {
    const template = await loadRecord(services, 'recurring_template', templateId);
    const settlements = await listSettlements(services.database, templateId);
    return { template, sourceItem: null, settlements, defaultValues: getTemplateFormValues(template) };
  }

  if (itemId) {
    const sourceItem = await loadRecord(services, 'item', itemId);
    if (sourceItem.kind === 'refund') throw new UserFacingError('Only an expense or income can be made recurring.');
    // An event happens once, so later bills do not inherit it.
    const itemValues = { ...getItemFormValues(sourceItem), eventId: null, splitEventId: null };
    return { template: null, sourceItem, settlements: [], defaultValues: createTemplateFormValues(itemValues) };
  }

  const itemValues = await loadNewItemValues(services, {});
  return { template: null, sourceItem: null, settlements: [], defaultValues: createTemplateFormValues(itemValues) };
}
