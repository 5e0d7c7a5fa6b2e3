import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/uiContext';
import { usePendingStatementsQuery } from '../capture/statementQueries';
import { useInboxCountQuery } from './queries';

const MAX_BADGE_COUNT = 99;

/** Opens the Inbox from Home's title row. Its badge counts what waits there. */
export function InboxButton(): ReactNode {
  const colors = useColors();
  const captureCount = useInboxCountQuery().data ?? 0;
  const statementCount = usePendingStatementsQuery().data?.length ?? 0;
  const waitingCount = captureCount + statementCount;
  return (
    <Touchable
      aria-label={waitingCount > 0 ? `Inbox, ${waitingCount} waiting` : 'Inbox'}
      onPress={() => router.push('/inbox')}
      style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name="tray" />
      {waitingCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text
            variant="caption"
            color="onAccent"
            isNumeric
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.count}
          >
            {waitingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : waitingCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: 999, justifyContent: 'center' },
  badge: {
    borderRadius: 999,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: 5,
    position: 'absolute',
    right: -4,
    top: -4,
  },
  count: { fontWeight: '600' },
});
