import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection, SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { THEME_SETTING } from '../../workflows/settings/themeSetting';
import { BackupAndSyncSection } from '../backup/BackupAndSyncSection';
import { useSetting } from '../shell/useSetting';

const THEME_OPTIONS = [
  { label: 'Dark', value: 'dark' },
  { label: 'Light', value: 'light' },
  { label: 'System', value: 'system' },
] as const;

export function SettingsScreen(): ReactNode {
  const [theme, setTheme] = useSetting(THEME_SETTING);
  return (
    <Screen title="Settings">
      <View>
        <SectionHeader title="Theme" />
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </View>
      <BackupAndSyncSection />
      <ListSection title="Bookkeeping">
        <LinkRow symbol="tag" title="Categories" href="/categories" />
        <LinkRow symbol="creditcard" title="Cards and accounts" href="/payment-labels" />
        <LinkRow symbol="speedometer" title="Mileage rates" href="/mileage-rates" />
      </ListSection>
      <ListSection>
        <LinkRow symbol="hand.raised" title="About and privacy" href="/about" />
      </ListSection>
    </Screen>
  );
}
