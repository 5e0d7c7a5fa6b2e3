import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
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
        <ListRow symbol="tag" title="Categories" hasChevron onPress={() => router.push('/categories')} />
        <ListRow
          symbol="creditcard"
          title="Cards and accounts"
          hasChevron
          onPress={() => router.push('/payment-labels')}
        />
        <ListRow symbol="speedometer" title="Mileage rates" hasChevron onPress={() => router.push('/mileage-rates')} />
      </ListSection>
      <ListSection>
        <ListRow symbol="hand.raised" title="About and privacy" hasChevron onPress={() => router.push('/about')} />
      </ListSection>
    </Screen>
  );
}
