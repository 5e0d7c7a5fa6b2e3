import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from './theme';
import { useColors } from './uiContext';

type SearchFieldProps = { label: string; text: string; onChangeText(text: string): void };

const MAX_SEARCH_LENGTH = 200;

export function SearchField({ label, text, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceRaised }]}>
      <Icon name="magnifyingglass" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, { color: colors.textPrimary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: 999,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  input: { ...TEXT_STYLES.body, flex: 1, minHeight: MIN_TARGET_SIZE, minWidth: 0 },
});
