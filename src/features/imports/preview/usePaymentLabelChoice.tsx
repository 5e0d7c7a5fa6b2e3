import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { formatPaymentLabel, type PaymentLabel } from '../../../domain/paymentLabels/paymentLabel';
import { ListRow } from '../../../ui/ListRow';
import { OptionRow } from '../../../ui/fields/OptionRow';
import { usePaymentLabelsQuery } from '../../paymentLabels/queries';

/** Either a label, or whichever label the owner adds beyond `earlierIds`. */
type Choice = { id: string } | { earlierIds: string[] };

function resolveChoice(labels: PaymentLabel[], choice: Choice | null): PaymentLabel | undefined {
  if (!choice) return undefined;
  return labels.find(({ id }) => ('id' in choice ? id === choice.id : !choice.earlierIds.includes(id)));
}

/** Proposes the only label that ends in the file's digits or, when the file has none, the only label. */
function proposeLabel(labels: PaymentLabel[], accountLastFour: string | null): PaymentLabel | undefined {
  const candidates = labels.filter(({ lastFour }) => accountLastFour === null || lastFour === accountLastFour);
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function usePaymentLabelChoice(accountLastFour: string | null): {
  paymentLabel: PaymentLabel | undefined;
  paymentLabelRow: ReactNode;
} {
  const labels = usePaymentLabelsQuery().data ?? [];
  const [choice, setChoice] = useState<Choice | null>(null);
  const chosenLabel = resolveChoice(labels, choice);
  const paymentLabel = chosenLabel ?? proposeLabel(labels, accountLastFour);
  const hasOtherDigits = accountLastFour !== null && accountLastFour !== paymentLabel?.lastFour;

  function addPaymentLabel(): void {
    setChoice({ earlierIds: labels.map(({ id }) => id) });
    router.push('/payment-label');
  }

  const paymentLabelRow = (
    <>
      {labels.length > 0 && (
        <OptionRow
          label="Account"
          options={labels.map((label) => ({ label: formatPaymentLabel(label), value: label.id }))}
          value={paymentLabel?.id}
          isProposed={paymentLabel !== chosenLabel}
          caption={hasOtherDigits ? `The file says •••• ${accountLastFour}` : undefined}
          onChange={(id) => setChoice({ id })}
        />
      )}
      <ListRow symbol="plus.circle" title="Add a card or account" titleColor="accent" onPress={addPaymentLabel} />
    </>
  );
  return { paymentLabel, paymentLabelRow };
}
