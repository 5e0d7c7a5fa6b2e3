import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupThousands } from '../../domain/text/formatting';
import { Button, ButtonRow } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { LedgerSelection } from './useLedgerSelection';

const ACTIONS = [
  { action: 'move', label: 'Move', variant: 'tinted' },
  { action: 'recategorize', label: 'Category', variant: 'tinted' },
  { action: 'delete', label: 'Delete', variant: 'destructive' },
] as const;

/** Enters and leaves selection mode. */
export function SelectButton({ selection }: { selection: LedgerSelection }): ReactNode {
  const isSelecting = selection.entriesByKey !== null;
  return (
    <Button
      variant="plain"
      label={isSelecting ? 'Done' : 'Select'}
      onPress={() => selection.setSelection(isSelecting ? null : [])}
    />
  );
}

export function SelectionToolbar({ selection }: { selection: LedgerSelection }): ReactNode {
  const entries = [...(selection.entriesByKey?.values() ?? [])];
  return (
    <View>
      <View style={styles.row}>
        <Text variant="secondary" style={styles.count}>
          {selection.isEditing ? 'Saving…' : `${groupThousands(entries.length)} selected`}
        </Text>
        <Button variant="plain" label="Select all" isBusy={selection.isEditing} onPress={selection.selectAll} />
      </View>
      <ButtonRow
        buttons={ACTIONS.map(({ action, ...button }) => ({
          ...button,
          isDisabled: entries.length === 0 || selection.isEditing,
          onPress: () => selection.startAction(action, entries),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: { flex: 1, paddingLeft: SPACING.sm },
});
