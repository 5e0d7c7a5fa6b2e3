import type { ReactNode } from 'react';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { formatDate } from '../../domain/dates/calendarDate';
import { getItemTitle, ITEM_KIND_NAMES } from '../../domain/items/item';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { MainFigure } from '../../ui/MainFigure';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { joinBusinessNames } from '../../workflows/businesses/businessAccess';
import type { VisiblePart } from '../../workflows/items/loadItem';
import { ReceiptPreview } from '../attachments/ReceiptPreview';
import { useCategoryCatalog } from '../categories/queries';
import { CancelButton } from '../editors/EditorScreen';
import { BusinessGate } from '../lock/BusinessGate';
import { useUnlockMutation } from '../lock/queries';

/** The read-only view of one part of a split, while the other part's business is locked. */
export function LockedSplitScreen({ part }: { part: VisiblePart }): ReactNode {
  const { allocation, lockedBusinesses } = part;
  const category = getCategory(useCategoryCatalog(), allocation.categoryId);
  const { mutate: unlock } = useUnlockMutation();
  return (
    <Screen title={ITEM_KIND_NAMES[part.kind]} headerLeft={<CancelButton />}>
      <BusinessGate businessIds={[allocation.businessId]}>
        <ReceiptPreview itemId={part.id} captureIds={[]} />
        <Card>
          <Text variant="heading">{getItemTitle(part)}</Text>
          <MainFigure>{formatCents(allocation.amountCents)}</MainFigure>
          <Text variant="secondary">{joinCaption(formatDate(part.date), category.name)}</Text>
        </Card>
        <Banner
          symbol="lock"
          message={`Split with ${joinBusinessNames(lockedBusinesses)}. Unlock it to see the other part or to edit.`}
          action={{ label: 'Unlock', onPress: () => unlock(lockedBusinesses) }}
        />
      </BusinessGate>
    </Screen>
  );
}
