import type { ReactNode } from 'react';
import { describeError } from '../../domain/errors/userFacingError';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { BusinessLockedError } from '../../workflows/businesses/businessAccess';
import { LockGate } from '../lock/LockGate';

export type QueryState<Data> = { data: Data | undefined; error: Error | null; refetch(): unknown };

type QueryViewProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** Renders the loading, locked and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error instanceof BusinessLockedError) return <LockGate businesses={query.error.businesses} />;
  if (query.error) {
    return (
      <EmptyState symbol="exclamationmark.triangle" title="Couldn’t open this" message={describeError(query.error)}>
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
