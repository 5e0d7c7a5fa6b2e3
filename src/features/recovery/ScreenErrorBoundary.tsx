import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { navigateBack } from '../shell/navigateBack';

/** Replaces one screen that threw while rendering. The tabs and the screens beneath it keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <EmptyState
      symbol="exclamationmark.triangle"
      title="This screen couldn’t be shown"
      message="Your saved records are safe, and the rest of the app still works."
    >
      <Button label="Try again" onPress={retry} />
      <Button variant="plain" label="Go back" onPress={navigateBack} />
    </EmptyState>
  );
}
