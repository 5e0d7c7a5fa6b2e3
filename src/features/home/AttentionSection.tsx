import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection } from '../../ui/ListSection';
import { useBackupAttentionRows } from '../backup/useBackupAttentionRows';
import { useDraftsQuery } from '../editors/queries';
import { useUnassignedAttentionRows } from '../records/useUnassignedAttentionRows';
import { useRecurringAttentionRows } from '../recurring/useRecurringAttentionRows';
import { useSyncAttentionRows } from '../sync/useSyncAttentionRows';
import { useTripAttentionRows } from '../trips/useTripAttentionRows';
import type { AttentionRow } from './attentionRow';

const COLLAPSED_ROW_COUNT = 3;

function useDraftAttentionRows(): AttentionRow[] {
  return (useDraftsQuery().data ?? []).map(({ id, title, href }) => ({
    key: id,
    symbol: 'pencil',
    title: `Unsaved ${title}`,
    href,
  }));
}

/** What waits for the owner, most urgent first. */
export function AttentionSection(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    ...useDraftAttentionRows(),
    ...useSyncAttentionRows(),
    ...useTripAttentionRows(),
    ...useUnassignedAttentionRows(),
    ...useRecurringAttentionRows(),
    ...useBackupAttentionRows(),
  ];
  if (rows.length === 0) return null;

  return (
    <ListSection
      title="Needs attention"
      detail={
        rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="plain"
            label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(({ key, ...row }) => (
        <LinkRow key={key} {...row} />
      ))}
    </ListSection>
  );
}
