import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { describeLock } from './LockGate';
import { useUnlockMutation } from './queries';

/** Says that the figures for "All businesses" leave out a locked one. */
export function OmittedBusinessesBanner({
  scope,
}: {
  scope: Pick<BusinessScope, 'lockedBusinesses' | 'selectedBusiness'>;
}): ReactNode {
  const { mutate: unlock } = useUnlockMutation();
  const { lockedBusinesses, selectedBusiness } = scope;
  if (selectedBusiness !== null || lockedBusinesses.length === 0) return null;
  return (
    <Banner
      symbol="lock"
      message={`${describeLock(lockedBusinesses)} and left out.`}
      action={{ label: 'Unlock', onPress: () => unlock(lockedBusinesses) }}
    />
  );
}
