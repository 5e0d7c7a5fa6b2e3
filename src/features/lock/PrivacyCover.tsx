import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useColors, useControls } from '../../ui/uiContext';
import { useServices } from '../shell/servicesContext';
import { useRelock } from './useRelock';

/** While a locked business is open, covers the window when the app turns inactive, which hides it from the app switcher. */
export function PrivacyCover(): ReactNode {
  const { appState, unlockedBusinessIds } = useServices();
  const { WindowOverlay } = useControls();
  const backgroundColor = useColors().background;
  const isReloading = useRelock();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(
    () =>
      appState.addListener((status) => {
        if (status === 'active') setIsCovered(false);
        else if (unlockedBusinessIds.size > 0) setIsCovered(true);
      }),
    [appState, unlockedBusinessIds],
  );

  if (!isCovered && !isReloading) return null;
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
