import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, TEXT_STYLES } from './theme';
import { useColors } from './uiContext';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** Uses tabular figures, for money and miles. */
  isNumeric?: boolean;
  isCentered?: boolean;
};

// Apple's own large titles grow about this much at the largest Dynamic Type size.
const LARGE_TEXT_MAX_SCALE = 1.6;

export function Text({ variant = 'body', color, isNumeric, isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' || variant === 'title' ? LARGE_TEXT_MAX_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
