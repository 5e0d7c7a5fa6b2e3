import type { TextStyle, ViewStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0C0E12',
  surface: '#181B21',
  surfaceRaised: '#252932',
  textPrimary: '#F4F5F7',
  textSecondary: '#A3AAB8',
  accent: '#8AABFF',
  onAccent: '#0C0E12',
  income: '#5FD39A',
  warning: '#F5B84F',
  danger: '#FF8A80',
  outline: '#767E8E',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE8E2',
  textPrimary: '#15181E',
  textSecondary: '#585F6C',
  accent: '#2450C8',
  onAccent: '#FFFFFF',
  income: '#0F6E43',
  warning: '#855200',
  danger: '#B3261E',
  outline: '#7A808C',
};

export const COLORS_BY_SCHEME = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const MIN_TARGET_SIZE = 44;
export const CARD_CORNERS = { borderRadius: 20, borderCurve: 'continuous' } satisfies ViewStyle;
export const THUMBNAIL_CORNERS = { borderRadius: 10, borderCurve: 'continuous' } satisfies ViewStyle;

export const TEXT_STYLES = {
  figure: { fontSize: 44, fontWeight: '600' },
  title: { fontSize: 34, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  secondary: { fontSize: 15 },
  caption: { fontSize: 13 },
} satisfies Record<string, TextStyle>;
