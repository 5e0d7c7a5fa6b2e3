import { type ReactNode, useState } from 'react';
import { getFiscalYear } from '../../domain/dates/periods';
import type { LedgerEntry } from '../../domain/items/ledger';
import { MAX_NAME_LENGTH } from '../../domain/records/recordMetadata';
import { joinCaption } from '../../domain/text/formatting';
import { normalizeText } from '../../domain/text/normalization';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { moveEntriesToBusiness, moveEntriesToEvent, moveEntriesToNewEvent } from '../../workflows/items/editEntries';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useEventsQuery } from '../events/queries';
import { useServices } from '../shell/servicesContext';

type MoveSheetProps = { entries: LedgerEntry[]; onMove(move: () => Promise<UndoableResult>): void; onClose(): void };

/** Offers the events of the businesses of `entries`, a new event with the typed name, and the other businesses. */
export function MoveSheet({ entries, onMove, onClose }: MoveSheetProps): ReactNode {
  const services = useServices();
  const [text, setText] = useState('');
  const name = text.trim().slice(0, MAX_NAME_LENGTH);
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];
  const sourceBusinesses = businesses.filter(({ id }) => entries.some((entry) => entry.businessId === id));
  const destinationBusinesses = businesses.filter(({ id }) => entries.some((entry) => entry.businessId !== id));
  const onlyBusiness = sourceBusinesses.length === 1 ? sourceBusinesses[0] : undefined;
  const events = (useEventsQuery().data ?? [])
    .map((event) => ({ ...event, business: sourceBusinesses.find(({ id }) => id === event.businessId) }))
    .filter((event) => event.business && normalizeText(event.name).includes(normalizeText(name)));

  function chooseMove(move: () => Promise<UndoableResult>): void {
    onClose();
    onMove(move);
  }

  function createEvent(): void {
    const [firstEntry] = entries;
    if (!onlyBusiness || !firstEntry) return;
    const year = getFiscalYear(firstEntry.date, onlyBusiness.fiscalStartMonth);
    const fields = { id: services.idGenerator.generateId(), businessId: onlyBusiness.id, name, year };
    chooseMove(() => moveEntriesToNewEvent(services, entries, fields));
  }

  return (
    <Sheet title="Move to event" onClose={onClose}>
      <SearchField label="Event name" text={text} onChangeText={setText} />
      <ListSection
        footer={
          onlyBusiness
            ? 'Type a name to find an event or create one.'
            : 'An event takes only the records of its own business.'
        }
      >
        {events.map((event) => (
          <ListRow
            key={event.id}
            symbol="calendar"
            title={event.name}
            subtitle={joinCaption(String(event.year), !onlyBusiness && event.business?.name)}
            isChecked={entries.every((entry) => entry.eventId === event.id)}
            onPress={() => chooseMove(() => moveEntriesToEvent(services, entries, event.id))}
          />
        ))}
        {onlyBusiness && name !== '' && (
          <ListRow symbol="plus" title={`New event “${name}”`} titleColor="accent" onPress={createEvent} />
        )}
        {entries.some((entry) => entry.eventId !== null) && (
          <ListRow
            symbol="minus.circle"
            title="No event"
            onPress={() => chooseMove(() => moveEntriesToEvent(services, entries, null))}
          />
        )}
      </ListSection>
      {destinationBusinesses.length > 0 && (
        <ListSection title="Or move to a business">
          {destinationBusinesses.map((business) => (
            <ListRow
              key={business.id}
              symbol="briefcase"
              title={business.name}
              onPress={() => chooseMove(() => moveEntriesToBusiness(services, entries, business.id))}
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
