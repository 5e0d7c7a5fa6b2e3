import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { getItemBusinessIds, getItemTitle } from '../../domain/items/item';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { DueDateDetails } from '../../workflows/recurring/loadDueDate';
import { CancelButton } from '../editors/EditorScreen';
import { BusinessGate } from '../lock/BusinessGate';
import { navigateBack } from '../shell/navigateBack';
import { useSettleMutation } from './queries';

type MatchingItemsScreenProps = { details: DueDateDetails; onDecline(): void };

/** Offers the items that may already be this bill, so that it is not counted twice. */
export function MatchingItemsScreen({ details, onDecline }: MatchingItemsScreenProps): ReactNode {
  const { template, dueDate, matchingItems } = details;
  const { mutate: settleDate } = useSettleMutation();
  return (
    <Screen title="Already recorded?" headerLeft={<CancelButton />}>
      <BusinessGate businessIds={[template, ...matchingItems].flatMap(getItemBusinessIds)}>
        <Text variant="secondary">
          Your records may already have the {getItemTitle(template)} bill due {formatDate(dueDate)}. Use that record, so
          it isn’t counted twice.
        </Text>
        <ListSection>
          {matchingItems.map((item) => (
            <ListRow
              key={item.id}
              title={getItemTitle(item)}
              subtitle={joinCaption(formatDate(item.date), formatCents(item.amountCents))}
              trailing={
                <Chip
                  label="Use this"
                  symbol="checkmark"
                  accessibilityLabel={`Use this record of ${formatDate(item.date)}`}
                  onPress={() =>
                    settleDate({ templateId: template.id, dueDate, itemId: item.id }, { onSuccess: navigateBack })
                  }
                />
              }
            />
          ))}
        </ListSection>
        <Button label="Record a new one" onPress={onDecline} />
      </BusinessGate>
    </Screen>
  );
}
