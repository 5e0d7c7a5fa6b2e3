import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SHEET_GROUP } from '../../ui/Screen';
import { ToastProvider } from '../../ui/Toast';
import { PrivacyCover } from '../lock/PrivacyCover';
import { ScreenErrorBoundary } from '../recovery/ScreenErrorBoundary';
import { AppEffects } from './AppEffects';
import { LaunchGate } from './LaunchGate';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeProvider';

/** Puts the tabs beneath a screen that a link opens, so that it has somewhere to go back to. */
export const ROOT_LAYOUT_SETTINGS = { anchor: '(tabs)' };

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <ThemeProvider>
            <ToastProvider>
              <LaunchGate>
                <Stack
                  unstable_screenErrorBoundary={ScreenErrorBoundary}
                  screenOptions={({ route }) => ({
                    title: '',
                    headerBackButtonDisplayMode: 'minimal',
                    headerShadowVisible: false,
                    headerShown: route.name !== '(tabs)',
                    headerTitleAlign: 'center',
                    // From iOS 26 the default bar is transparent, and would cover the top of each screen.
                    headerTransparent: false,
                    // Without a presentation, a screen is pushed, unless it opens above a sheet. A 'card' would be hidden behind it.
                    presentation: route.name.startsWith(SHEET_GROUP) ? 'modal' : undefined,
                  })}
                />
                <PrivacyCover />
                <AppEffects />
              </LaunchGate>
            </ToastProvider>
          </ThemeProvider>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
