export type ThemePreference = 'dark' | 'light' | 'system';

export type Appearance = {
  /** Applies `preference` to what the system draws: alerts, keyboards, sheets and pickers. */
  applyTheme(preference: ThemePreference): void;
};
