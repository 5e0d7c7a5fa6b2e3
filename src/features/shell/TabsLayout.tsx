import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import type { SymbolName } from '../../services/controls';
import { useColors } from '../../ui/uiContext';

const TABS: { routeName: string; label: string; symbol: SymbolName }[] = [
  { routeName: 'index', label: 'Home', symbol: 'house.fill' },
  { routeName: 'records', label: 'Records', symbol: 'list.bullet.rectangle.fill' },
  { routeName: 'trips', label: 'Trips', symbol: 'car.fill' },
  { routeName: 'reports', label: 'Reports', symbol: 'chart.bar.fill' },
  { routeName: 'more', label: 'More', symbol: 'ellipsis.circle.fill' },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={colors.surface}
      indicatorColor={colors.surfaceRaised}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
    >
      {TABS.map(({ routeName, label, symbol }) => (
        // `Screen` applies the safe area itself, because its footer is outside the scroll view.
        <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={symbol} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
