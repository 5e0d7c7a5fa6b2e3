import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { useBusinessScopeQuery } from '../businesses/queries';
import { QueryView } from '../shell/QueryView';

/** Renders an empty stack screen until the business scope has loaded, and `children` afterwards. */
export function ScopeLoader({ children }: { children(scope: BusinessScope): ReactNode }): ReactNode {
  const query = useBusinessScopeQuery();
  if (query.data) return children(query.data);
  return (
    <Screen title="">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
