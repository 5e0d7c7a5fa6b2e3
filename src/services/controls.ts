import type { SFSymbol } from 'expo-symbols';
import type { ComponentType, ReactNode } from 'react';

// iOS 16.4, the deployment target, has SF Symbols 4.2 and draws nothing for a later symbol.
declare module 'sf-symbols-typescript' {
  interface Overrides {
    SFSymbolsVersion: '4.2';
  }
}

export type SymbolName = SFSymbol;

export type SymbolProps = { name: SymbolName; size: number; color: string };

export type DatePickerProps = {
  /** `YYYY-MM-DD` */
  date: string;
  onChange(date: string): void;
  accentColor: string;
};

export type SegmentedControlProps = {
  accessibilityLabel: string;
  labels: string[];
  selectedIndex: number;
  onChange(index: number): void;
};

/** Native controls that a browser cannot draw. */
export type Controls = {
  DatePicker: ComponentType<DatePickerProps>;
  SegmentedControl: ComponentType<SegmentedControlProps>;
  SystemSymbol: ComponentType<SymbolProps>;
  /** Draws its children above everything in the window, native sheets included. */
  WindowOverlay: ComponentType<{ children: ReactNode }>;
};
