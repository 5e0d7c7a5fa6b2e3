import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './Text';
import { SPACING, TEXT_STYLES } from './theme';

const DIGIT_WIDTH_PER_POINT = 0.62;

/** Returns the largest font size, up to that of the main figure, at which `text` fits on one line inside a card. */
export function useFigureFontSize(text: string): number {
  const availableWidth = useWindowDimensions().width - 4 * SPACING.md;
  return Math.min(TEXT_STYLES.figure.fontSize, Math.floor(availableWidth / (text.length * DIGIT_WIDTH_PER_POINT)));
}

/** The one large number of a screen. It shrinks to fit and is never truncated. */
export function MainFigure({ children }: { children: string }): ReactNode {
  const fontSize = useFigureFontSize(children);
  return (
    <Text variant="figure" isNumeric adjustsFontSizeToFit numberOfLines={1} style={{ fontSize }}>
      {children}
    </Text>
  );
}
