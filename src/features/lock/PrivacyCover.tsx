import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useShowToast } from '../../ui/Toast';
import { useColors, useControls } from '../../ui/uiContext';
import { useServices } from '../shell/servicesContext';

/**
 * While a locked business is open, covers the window when the app turns inactive, so that the app switcher shows nothing
 * of it. It locks again only in the background, because the Face ID prompt itself makes the app inactive.
 */
export function PrivacyCover(): ReactNode {
  const { appState, unlockedBusinessIds } = useServices();
  const { WindowOverlay } = useControls();
  const backgroundColor = useColors().background;
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(
    () =>
      appState.addListener((status) => {
        if (status === 'active') setIsCovered(false);
        if (status === 'active' || unlockedBusinessIds.size === 0) return;
        setIsCovered(true);
        if (status !== 'background') return;
        unlockedBusinessIds.clear();
        showToast(null);
        void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'setting' });
      }),
    [appState, queryClient, showToast, unlockedBusinessIds],
  );

  if (!isCovered) return null;
  return (
    <WindowOverlay>
      <View
        accessible
        aria-label="Hidden while the app is inactive"
        style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}
      >
        <Icon name="lock" size={44} />
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
