import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { getItemTitle } from '../../domain/items/item';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import type { Duplicate } from '../../workflows/items/findDuplicate';

const TITLES: Record<Duplicate['reason'], string> = {
  sameDetails: 'Possible duplicate',
  sameFile: 'This receipt is already filed',
  fromStatement: 'Already recorded from a statement',
};

type DuplicateWarningProps = {
  duplicate: Duplicate;
  /** Present when the editor holds a receipt that the existing item could take. */
  onAttach?(): void;
  onOpenExisting(): void;
  onSaveAnyway(): void;
};

/** Takes the place of Save. It is not a system alert, which would stay on screen after a relock. */
export function DuplicateWarning({
  duplicate: { reason, item },
  onAttach,
  onOpenExisting,
  onSaveAnyway,
}: DuplicateWarningProps): ReactNode {
  return (
    <ListSection>
      <ListRow
        symbol="exclamationmark.triangle"
        symbolColor="warning"
        title={TITLES[reason]}
        subtitle={joinCaption(getItemTitle(item), formatDate(item.date), formatCents(item.amountCents))}
      />
      {onAttach && (
        <ListRow symbol="paperclip" title="Add receipt to existing" titleColor="accent" onPress={onAttach} />
      )}
      <ListRow symbol="arrow.up.right" title="Open existing" titleColor="accent" onPress={onOpenExisting} />
      <ListRow symbol="checkmark" title="Save anyway" titleColor="accent" onPress={onSaveAnyway} />
    </ListSection>
  );
}
