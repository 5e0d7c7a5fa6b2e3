import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type SheetProps = {
  title: string;
  onClose(): void;
  closeLabel?: string;
  /** False when `children` hold their own list or scroll view. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** A native page sheet for a choice that returns to its caller. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, closeLabel = 'Close', isScrollable = true, children }: SheetProps): ReactNode {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(onClose);
  // A route that a link opens dismisses the native modal without an event, which would leave this mounted but invisible.
  useEffect(() => {
    if (!isFocused) closeSheet();
  }, [isFocused]);
  return (
    <Modal animationType="slide" presentationStyle="pageSheet" allowSwipeDismissal onRequestClose={onClose}>
      <View style={[styles.sheet, { backgroundColor, paddingBottom: isScrollable ? 0 : insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Button variant="plain" label={closeLabel} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            contentInsetAdjustmentBehavior="always"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', padding: SPACING.sm, paddingLeft: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 },
});
