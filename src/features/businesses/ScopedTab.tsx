import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { LockGate } from '../lock/LockGate';
import { QueryView } from '../shell/QueryView';
import { RunningTripBanner } from '../trips/RunningTripBanner';
import { useBusinessScopeQuery } from './queries';

type ScopedTabProps = {
  /** Replaces the default screen for an owner who has no business yet. */
  welcomeScreen?: ReactNode;
  children(scope: BusinessScope): ReactNode;
};

/** Renders a tab for the selected business. Native tabs mount at launch, so it waits until it is first focused. */
export function ScopedTab({ welcomeScreen, children }: ScopedTabProps): ReactNode {
  const query = useBusinessScopeQuery();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  if (!hasBeenFocused) return null;
  if (query.data?.defaultBusinessId) return children(query.data);
  if (query.data?.lockedBusinesses.length) {
    return (
      <Screen>
        <RunningTripBanner />
        <LockGate businesses={query.data.lockedBusinesses} />
      </Screen>
    );
  }
  if (query.data && welcomeScreen) return welcomeScreen;
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <EmptyState
            symbol="briefcase"
            title="No business yet"
            message="Records, trips and reports belong to a business."
          >
            <Button variant="filled" label="Add a business" onPress={() => router.push('/business')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
