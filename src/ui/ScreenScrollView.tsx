import { type ComponentRef, createContext, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from './theme';

export type ViewInstance = ComponentRef<typeof View>;

/** Scrolls a view to the top of its screen. Only a text input is scrolled into view by its focus. */
export const ScrollToViewContext = createContext<(view: ViewInstance) => void>(() => {});

/** The scrolling content of a screen. `bottomOffset` is the distance between the focused input and the keyboard. */
export function ScreenScrollView({ bottomOffset, children }: { bottomOffset: number; children: ReactNode }): ReactNode {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const contentView = useRef<ViewInstance>(null);
  const scrollToView = useCallback((view: ViewInstance) => {
    if (contentView.current) view.measureLayout(contentView.current, (_x, y) => scrollView.current?.scrollTo({ y }));
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={bottomOffset}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentView} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
});
