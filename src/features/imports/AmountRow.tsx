import type { ComponentProps, ReactNode } from 'react';
import { formatCents } from '../../domain/money/amounts';
import { ListRow } from '../../ui/ListRow';

type AmountRowProps = ComponentProps<typeof ListRow> & {
  /** Negative for money out. */
  signedCents: number;
};

export function AmountRow({ signedCents, title, ...rowProps }: AmountRowProps): ReactNode {
  const isInflow = signedCents > 0;
  return (
    <ListRow
      {...rowProps}
      title={title || 'No description'}
      value={`${isInflow ? '+' : ''}${formatCents(Math.abs(signedCents))}`}
      valueColor={isInflow ? 'income' : 'textPrimary'}
    />
  );
}
