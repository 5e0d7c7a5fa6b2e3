import { router, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../shell/servicesContext';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Asks before Cancel or a swipe discards unsaved changes, and calls `onDiscard` if the owner agrees. Returns a function
 * that leaves without asking, for use after a save or a delete.
 */
export function useCloseEditor(hasChanges: boolean, onDiscard?: () => void): (navigate?: () => void) => void {
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isClosing, async ({ repeat }) => {
    const shouldDiscard = await dialogs.showAlert({
      title: 'Discard your changes?',
      actions: [{ label: 'Discard', value: true, isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    if (!shouldDiscard) return;
    onDiscard?.();
    setIsClosing(true);
    repeat();
  });

  return (navigate = navigateBack) => {
    setIsClosing(true);
    disablePrevention();
    navigate();
  };
}
