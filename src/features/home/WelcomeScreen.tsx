import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ExistingRecordsButtons } from '../backup/ExistingRecordsButtons';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button variant="filled" label="Create your first business" onPress={() => router.push('/business')} />
          <ExistingRecordsButtons />
        </>
      }
    >
      <SyncPausedBanner />
      <View style={styles.content}>
        <Text role="heading" variant="title">
          Your receipts and miles, ready for tax time
        </Text>
        <ListSection>
          <ListRow
            symbol="doc.viewfinder"
            title="Scan, check, save"
            subtitle="The merchant, date and total are filled in for you."
          />
          <ListRow symbol="car" title="Log every drive" subtitle="Each trip is valued at the IRS rate for its date." />
          <ListRow symbol="shippingbox" title="One package for your accountant" subtitle="It opens in any browser." />
          <ListRow symbol="lock" title="Yours alone" subtitle="No account, no ads, no tracking." />
        </ListSection>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' } });
