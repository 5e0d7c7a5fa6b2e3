import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';
import { listEarlierVersions } from '../../workflows/records/listEarlierVersions';
import { useServices } from '../shell/servicesContext';

type HistoryRowProps<Type extends RecordType> = {
  recordType: Type;
  id: string;
  /** Loads `version` into the editor's form, so that saving it passes the same rules as any edit. */
  onRestore(version: RecordOf<Type>): void;
};

/** A row that opens the earlier versions of a record. It is absent while there are none. */
export function HistoryRow<Type extends RecordType>({ recordType, id, onRestore }: HistoryRowProps<Type>): ReactNode {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { data: versions = [] } = useQuery({
    queryKey: ['earlierVersions', recordType, id],
    queryFn: () => listEarlierVersions(services, recordType, id),
  });
  if (versions.length === 0) return null;

  return (
    <>
      <ListRow
        symbol="clock.arrow.circlepath"
        title="History"
        subtitle={formatCount(versions.length, 'earlier version')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="History" onClose={() => setIsOpen(false)}>
          {versions.map(({ version, differences }, index) => (
            <ListSection key={index} title={`Saved ${formatDate(services.clock.getLocalDate(version.updatedAt))}`}>
              {differences.map(({ label, firstValue, secondValue }) => (
                <ListRow key={label} title={`${label}: ${firstValue}`} subtitle={`Now: ${secondValue}`} />
              ))}
              <ListRow
                symbol="arrow.counterclockwise"
                title="Use this version"
                titleColor="accent"
                onPress={() => {
                  setIsOpen(false);
                  onRestore(version);
                }}
              />
            </ListSection>
          ))}
        </Sheet>
      )}
    </>
  );
}
