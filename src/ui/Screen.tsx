import { router, Stack, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ScreenScrollView } from './ScreenScrollView';
import { ToastOutlet } from './Toast';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type ScreenProps = {
  /** The title of the navigation bar. A tab has no bar and leaves it out. */
  title?: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays in view, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` hold their own list. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The route group whose screens open as sheets. */
export const SHEET_GROUP = '(sheets)';

/** A screen that opens above a sheet is a sheet too, and iOS gives it no back button. */
function useDefaultHeaderLeft(): ReactNode {
  const isSheetOpen = useNavigationState(({ routes }) => routes.some(({ name }) => name.startsWith(SHEET_GROUP)));
  // Only the value at mount counts, because a sheet that opens later is above this screen.
  const [isAboveSheet] = useState(isSheetOpen);
  return isAboveSheet && <Button variant="plain" label="Close" onPress={router.back} />;
}

export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const { background: backgroundColor, surfaceRaised: borderTopColor } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const defaultHeaderLeft = useDefaultHeaderLeft();
  const leftButton = headerLeft ?? defaultHeaderLeft;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      aria-hidden={!isFocused}
      style={[
        styles.screen,
        { backgroundColor, paddingBottom: insets.bottom, paddingTop: title === undefined ? insets.top : 0 },
      ]}
    >
      {title !== undefined && (
        <Stack.Screen
          options={{
            title,
            headerLeft: leftButton ? () => leftButton : undefined,
            headerRight: headerRight ? () => headerRight : undefined,
          }}
        />
      )}
      {isScrollable ? (
        <ScreenScrollView bottomOffset={footerHeight + SPACING.xl}>{children}</ScreenScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, footer ? [styles.filledFooter, { backgroundColor, borderTopColor }] : null]}
      >
        {isFocused && <ToastOutlet style={!footer && styles.toastWithoutFooter} />}
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  filledFooter: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: SPACING.sm },
  toastWithoutFooter: { paddingVertical: SPACING.sm },
});
