import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { ListRow } from './ListRow';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type SwitchRowProps = { title: string; subtitle?: string; isOn: boolean; onChange(isOn: boolean): void };

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { accent, outline } = useColors();
  const trackColor = { false: outline, true: accent };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginRight: SPACING.sm } });
