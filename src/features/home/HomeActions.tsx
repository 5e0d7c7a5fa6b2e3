import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../../services/controls';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CARD_CORNERS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import { useCaptureMutation } from '../capture/useCaptureMutation';
import { useStartTrip } from '../trips/useStartTrip';

type ActionTileProps = { label: string; accessibilityLabel: string; symbol: SymbolName; onPress(): void };

function ActionTile({ label, accessibilityLabel, symbol, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: useColors().surfaceRaised }]}
    >
      <Icon name={symbol} />
      <Text variant="caption" color="textPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

export function HomeActions(): ReactNode {
  const { startOrOpenTrip } = useStartTrip();
  const captureMutation = useCaptureMutation((captureId) => router.push({ pathname: '/item', params: { captureId } }));
  return (
    <View style={styles.row}>
      <ActionTile
        label="Expense"
        accessibilityLabel="Add expense"
        symbol="minus.circle"
        onPress={() => router.push('/item')}
      />
      <ActionTile
        label="Income"
        accessibilityLabel="Add income"
        symbol="plus.circle"
        onPress={() => router.push('/item?kind=income')}
      />
      <ActionTile label="Trip" accessibilityLabel="Start trip" symbol="car" onPress={startOrOpenTrip} />
      <Button
        variant="filled"
        label="Scan"
        symbol="doc.viewfinder"
        isBusy={captureMutation.isPending}
        onPress={() => captureMutation.mutate('camera')}
        style={styles.scan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    ...CARD_CORNERS,
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 64,
    minWidth: 58,
    padding: SPACING.xs,
  },
  scan: { flexGrow: 4, paddingHorizontal: SPACING.xs },
});
