import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../../domain/dates/calendarDate';
import { buildDueDateHref } from '../../domain/recurring/recurringTemplate';
import { getDueItemValues } from '../../domain/recurring/templateForm';
import { Button } from '../../ui/Button';
import { type DueDateDetails, loadDueDate } from '../../workflows/recurring/loadDueDate';
import { writeOccurrence } from '../../workflows/recurring/settleDueDate';
import { EditorLoader } from '../editors/EditorScreen';
import { ItemEditor } from '../items/ItemEditor';
import { SavedItemEditor } from '../items/SavedItemEditor';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { navigateBack } from '../shell/navigateBack';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { MatchingItemsScreen } from './MatchingItemsScreen';
import { useSettleMutation } from './queries';

const paramsSchema = z.object({
  templateId: optionalTextParam,
  dueDate: calendarDateSchema.optional().catch(undefined),
});

type DueDateProps = { templateId: string; dueDate: CalendarDate };

function SkipButton({ templateId, dueDate }: DueDateProps): ReactNode {
  const { mutate: settleDate, isPending } = useSettleMutation();
  return (
    <Button
      variant="plain"
      label="Skip"
      accessibilityLabel="Skip this date"
      isDisabled={isPending}
      onPress={() => settleDate({ templateId, dueDate, itemId: null }, { onSuccess: navigateBack })}
    />
  );
}

function DueDateSteps({ initialDetails }: { initialDetails: DueDateDetails }): ReactNode {
  // Saving and syncing both change the details. The step stays as it opened, so that nothing typed is lost.
  const [details] = useState(initialDetails);
  const { template, dueDate, settlement, matchingItems, newItemId } = details;
  const [areMatchesDeclined, setAreMatchesDeclined] = useState(false);

  if (settlement?.itemId) return <SavedItemEditor itemId={settlement.itemId} />;
  if (matchingItems.length > 0 && !areMatchesDeclined) {
    return <MatchingItemsScreen details={details} onDecline={() => setAreMatchesDeclined(true)} />;
  }
  return (
    <ItemEditor
      newItemId={newItemId}
      defaultValues={getDueItemValues(template, dueDate)}
      draftHref={buildDueDateHref(template.id, dueDate)}
      writeLinkedRecords={(transaction, item) => writeOccurrence(transaction, template, dueDate, item.id)}
      headerRight={settlement === null && <SkipButton templateId={template.id} dueDate={dueDate} />}
    />
  );
}

function DueDateLoader({ templateId, dueDate }: DueDateProps): ReactNode {
  const services = useServices();
  const query = useQuery({
    queryKey: ['dueDate', templateId, dueDate],
    queryFn: () => loadDueDate(services, templateId, dueDate),
  });
  return <EditorLoader query={query}>{(details) => <DueDateSteps initialDetails={details} />}</EditorLoader>;
}

/** Where Record and a reminder lead: the recorded item, an offer of matching items, or the filled-in editor. */
export function DueDateScreen(): ReactNode {
  const { templateId, dueDate } = useRouteParams(paramsSchema);
  if (!templateId || !dueDate) return <NotFoundScreen />;
  return <DueDateLoader key={`${templateId}/${dueDate}`} templateId={templateId} dueDate={dueDate} />;
}
