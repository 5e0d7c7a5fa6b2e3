import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/EmptyState';
import { LockGate } from './LockGate';
import { useHiddenBusinesses } from './queries';

/** Guards content that lives in component state, which a relock does not clear as it clears queries. */
export function BusinessGate({ businessIds, children }: { businessIds: string[]; children: ReactNode }): ReactNode {
  const hiddenBusinesses = useHiddenBusinesses(businessIds);
  if (hiddenBusinesses === undefined) return <LoadingState />;
  return hiddenBusinesses.length > 0 ? <LockGate businesses={hiddenBusinesses} /> : children;
}
