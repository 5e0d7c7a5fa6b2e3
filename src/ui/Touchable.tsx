import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

type TouchableProps = Omit<PressableProps, 'onPress' | 'style'> & { onPress?(): void; style?: StyleProp<ViewStyle> };

/** The base of everything tappable: a button role, a 44-point target and pressed feedback. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      // The event is not passed on, so that a function such as `mutate` can serve as the handler.
      onPress={() => void onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
