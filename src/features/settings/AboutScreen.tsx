import type { ReactNode } from 'react';
import { NOT_ADVICE_NOTICE } from '../../domain/tax/disclaimer';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ListSection title="Privacy">
        <ListRow
          symbol="hand.raised"
          title="We collect nothing"
          subtitle="There is no account, no server, no advertising and no tracking."
        />
        <ListRow
          symbol="icloud"
          title="Your records stay yours"
          subtitle="They are on this iPhone and, if you turn on sync, in your private iCloud. Anything else leaves only when you share it."
        />
        <ListRow
          symbol="doc.viewfinder"
          title="Everything is read on this iPhone"
          subtitle="Receipts, statements, your location and your tax questions are never sent to anyone."
        />
        <ListRow
          symbol="creditcard"
          title="No full card numbers"
          subtitle="Only the last four digits of a card, account or tax ID are kept as text. A photo or PDF still shows what is printed on it."
        />
      </ListSection>
      <ListSection title="Not advice">
        <ListRow
          symbol="info.circle"
          title="Ask your accountant"
          subtitle={`${NOT_ADVICE_NOTICE} Estimates and the tax helper’s answers are general information only.`}
        />
      </ListSection>
    </Screen>
  );
}
