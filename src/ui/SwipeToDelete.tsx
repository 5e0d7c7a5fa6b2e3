import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACING } from './theme';
import { useColors } from './uiContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteAction({ progress, onPress }: { progress: SharedValue<number>; onPress(): void }): ReactNode {
  // An opaque button behind a closed row would show as a fringe on its rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={visibilityStyle}>
      <Touchable aria-hidden onPress={onPress} style={[styles.button, { backgroundColor: useColors().danger }]}>
        <Icon name="trash" size={20} color="onAccent" />
        <Text variant="caption" color="onAccent">
          Delete
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/**
 * Gives a row a Delete button behind a swipe to the left, and the same as a VoiceOver action. The screen must also have
 * a visible way to delete. In a virtualized list, give it the row's `key`, so that a recycled row starts closed.
 */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }): ReactNode {
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(progress, _translation, { close }) => (
        <DeleteAction
          progress={progress}
          onPress={() => {
            close();
            onDelete();
          }}
        />
      )}
    >
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        style={{ backgroundColor: useColors().surface }}
      >
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexGrow: 1, gap: 2, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
