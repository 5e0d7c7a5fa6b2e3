import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '../shell/navigateBack';
import { useServices } from '../shell/servicesContext';

/**
 * Asks before Cancel or a swipe discards unsaved changes. Returns a function that leaves without asking, for use after a
 * save or a delete. `onLeave` is called in both cases.
 */
export function useDiscardGuard(hasChanges: boolean, onLeave: () => void): (navigate?: () => void) => void {
  const { dialogs } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    const shouldDiscard = await dialogs.showAlert({
      title: 'Discard your changes?',
      actions: [{ label: 'Discard', value: true, isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    if (!shouldDiscard) return;
    onLeave();
    setIsLeaving(true);
    repeat();
  });

  return (navigate = navigateBack) => {
    onLeave();
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
