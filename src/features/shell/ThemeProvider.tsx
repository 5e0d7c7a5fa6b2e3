import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, COLORS_BY_SCHEME } from '../../ui/theme';
import { UiContext } from '../../ui/uiContext';
import { THEME_SETTING } from '../../workflows/settings/themeSetting';
import { useServices } from './servicesContext';
import { useSetting } from './useSetting';

function createNavigationTheme(baseTheme: Theme, { accent, background, textPrimary }: Colors): Theme {
  const colors = { primary: accent, background, card: background, border: background, text: textPrimary };
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme(DarkTheme, COLORS_BY_SCHEME.dark),
  light: createNavigationTheme(DefaultTheme, COLORS_BY_SCHEME.light),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance, controls } = useServices();
  const [preference] = useSetting(THEME_SETTING);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const environment = useMemo(() => ({ colors: COLORS_BY_SCHEME[scheme], controls }), [scheme, controls]);
  useEffect(() => appearance.applyTheme(preference), [appearance, preference]);

  return (
    <UiContext value={environment}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</NavigationThemeProvider>
    </UiContext>
  );
}
