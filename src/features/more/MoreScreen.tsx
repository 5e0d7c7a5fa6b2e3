import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabTitle } from '../../ui/TabTitle';
import { THEME_SETTING } from '../../workflows/settings/themeSetting';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useSetting } from '../shell/useSetting';

const THEME_OPTIONS = [
  { label: 'Dark', value: 'dark' },
  { label: 'Light', value: 'light' },
  { label: 'System', value: 'system' },
] as const;

export function MoreScreen(): ReactNode {
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];
  const [theme, setTheme] = useSetting(THEME_SETTING);
  return (
    <Screen>
      <TabTitle title="More" />
      <ListSection title="Businesses">
        {businesses.map(({ id, name }) => (
          <ListRow
            key={id}
            symbol="briefcase"
            title={name}
            hasChevron
            onPress={() => router.push({ pathname: '/business', params: { id } })}
          />
        ))}
        <ListRow symbol="plus" title="Add a business" titleColor="accent" onPress={() => router.push('/business')} />
      </ListSection>
      <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </Screen>
  );
}
