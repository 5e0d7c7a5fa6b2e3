import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { QueryView } from '../shell/QueryView';
import { usePaymentLabelsQuery } from './queries';

export function PaymentLabelsScreen(): ReactNode {
  return (
    <Screen
      title="Cards and accounts"
      footer={
        <Button
          variant="filled"
          symbol="plus"
          label="Add a card or account"
          onPress={() => router.push('/payment-label')}
        />
      }
    >
      <QueryView query={usePaymentLabelsQuery()}>
        {(labels) =>
          labels.length === 0 ? (
            <EmptyState
              symbol="creditcard"
              title="No cards or accounts yet"
              message="Name a card by its last four digits to match receipts with its statement. The full number is never stored."
            />
          ) : (
            <ListSection footer="Only the last four digits are stored.">
              {labels.map(({ id, name, accountType, lastFour }) => (
                <LinkRow
                  key={id}
                  symbol={accountType === 'card' ? 'creditcard' : 'building.columns'}
                  title={name}
                  value={`•••• ${lastFour}`}
                  valueColor="textSecondary"
                  href={{ pathname: '/payment-label', params: { id } }}
                />
              ))}
            </ListSection>
          )
        }
      </QueryView>
    </Screen>
  );
}
