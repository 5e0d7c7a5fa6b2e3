import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACING } from '../../ui/theme';
import { type BusinessScope, selectBusiness } from '../../workflows/businesses/businessScope';
import { unlockAndRefetch } from '../lock/unlockAndRefetch';
import { useServices } from '../shell/servicesContext';

const ALL_BUSINESSES = 'All businesses';
// A longer name does not fit on one line at the full title size.
const MAX_FULL_SIZE_NAME_LENGTH = 14;

function getScopeName(scope: BusinessScope): string {
  return scope.selectedBusiness?.name ?? ALL_BUSINESSES;
}

function useOpenSwitcher({ visibleBusinesses, lockedBusinesses }: BusinessScope): () => void {
  const services = useServices();
  const queryClient = useQueryClient();

  async function showSwitcher(): Promise<void> {
    const choice = await services.dialogs.showActionSheet<{ businessId: string | null } | 'add'>({
      title: 'Switch business',
      actions: [
        ...visibleBusinesses.map(({ id, name }) => ({ label: name, value: { businessId: id } })),
        ...lockedBusinesses.map(({ id, name }) => ({ label: `${name} (locked)`, value: { businessId: id } })),
        ...(visibleBusinesses.length + lockedBusinesses.length > 1
          ? [{ label: ALL_BUSINESSES, value: { businessId: null } }]
          : []),
        { label: 'Add a business', value: 'add' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === null) return;
    if (choice === 'add') return router.push('/business');
    const { businessId } = choice;
    const isUnlocked = businessId === null || (await unlockAndRefetch(services, queryClient, [{ id: businessId }]));
    return isUnlocked ? selectBusiness(services, businessId) : showSwitcher();
  }

  const { mutate } = useMutation({ mutationFn: showSwitcher, meta: { errorTitle: 'Couldn’t switch business' } });
  return () => mutate();
}

/** The business name as a screen title that opens the switcher. */
export function BusinessTitle({ scope }: { scope: BusinessScope }): ReactNode {
  const name = getScopeName(scope);
  return (
    <Touchable aria-label={`Switch business, ${name}`} onPress={useOpenSwitcher(scope)} style={styles.title}>
      <Text
        variant="title"
        numberOfLines={2}
        style={[styles.name, name.length > MAX_FULL_SIZE_NAME_LENGTH && styles.longName]}
      >
        {name}
      </Text>
      <Icon name="chevron.down" size={18} />
    </Touchable>
  );
}

/** The switcher as a filter chip. An owner with one business does not see it. */
export function BusinessChip({ scope }: { scope: BusinessScope }): ReactNode {
  const openSwitcher = useOpenSwitcher(scope);
  if (scope.visibleBusinesses.length + scope.lockedBusinesses.length < 2) return null;
  return (
    <Chip
      label={getScopeName(scope)}
      accessibilityLabel={`Switch business, ${getScopeName(scope)}`}
      hasMenu
      onPress={openSwitcher}
    />
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
  name: { flexShrink: 1 },
  longName: { fontSize: 22 },
});
