import type { ReactNode } from 'react';
import type { RecordSummary } from '../../domain/records/recordSummary';
import { ListRow } from '../../ui/ListRow';
import { Thumbnail } from '../../ui/Thumbnail';

type RecordSummaryRowProps = { summary: RecordSummary; thumbnailUri?: string | null; onPress(): void };

export function RecordSummaryRow({ summary, thumbnailUri = null, onPress }: RecordSummaryRowProps): ReactNode {
  return (
    <ListRow
      leading={<Thumbnail uri={thumbnailUri} symbol={summary.symbol} />}
      title={summary.title}
      subtitle={summary.caption}
      value={summary.value}
      valueColor={summary.isIncome ? 'income' : undefined}
      onPress={onPress}
    />
  );
}
