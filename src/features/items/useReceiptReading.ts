import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { formatDecimalCents } from '../../domain/money/amounts';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import { readCaptures } from '../../workflows/capture/readCapture';
import { applyOwnerSpelling } from '../../workflows/items/merchantNames';
import { type EditorAttachmentProps, useEditorAttachmentsQuery } from '../attachments/queries';
import { useServices } from '../shell/servicesContext';
import type { ItemForm, ProposedFields } from './proposedFields';

export type ReceiptReading = { isReading: boolean; receipt: ReceiptProposal | undefined; error: Error | null };

/** Reads the captures of an editor as one receipt, and again whenever a page is added or removed. */
export function useReceiptReading(props: EditorAttachmentProps): ReceiptReading {
  const services = useServices();
  const { captureIds } = props;
  // The mutation's own data is undefined during the next read.
  const [receipt, setReceipt] = useState<ReceiptProposal>();
  const {
    mutate: startReading,
    isPending,
    error,
  } = useMutation({
    async mutationFn(ids: string[]) {
      const proposal = await readCaptures(services, ids);
      return proposal && applyOwnerSpelling(services, proposal);
    },
    onSettled: (proposal) => setReceipt(proposal ?? undefined),
    meta: { errorTitle: null },
    // Mutations that share a scope run in order, so the latest read settles last.
    scope: { id: `readCaptures ${props.itemId}` },
  });

  const pagesKey = useEditorAttachmentsQuery(props)
    .data?.filter(({ type, captureId }) => type !== 'audio' && captureIds.includes(captureId))
    .map(({ id }) => id)
    .join();
  const lastPagesKey = useRef('');
  useEffect(() => {
    if (pagesKey === undefined || pagesKey === lastPagesKey.current) return;
    lastPagesKey.current = pagesKey;
    startReading(captureIds);
  }, [captureIds, pagesKey, startReading]);

  return { isReading: isPending, receipt, error };
}

/** Keeps the untouched kind, amount, merchant and date of `form` in line with `receipt`. */
export function useReceiptProposals(
  form: ItemForm,
  { proposeValue, isProposed }: ProposedFields,
  receipt: ReceiptProposal | undefined,
): void {
  const applyReceipt = useEffectEvent(({ isReturn, totalCents, merchant, date }: Partial<ReceiptProposal>) => {
    const { kind: defaultKind, date: defaultDate } = form.formState.defaultValues ?? {};
    const isAmountTyped = form.getValues('amountCents') !== '' && !isProposed('amountCents');
    if (!isAmountTyped) {
      // A purchase that the owner has linked confirms the refund.
      if (defaultKind === 'expense' && form.getValues('linkedPurchaseId') === null)
        proposeValue('kind', isReturn ? 'refund' : undefined, defaultKind);
      proposeValue('amountCents', totalCents ? formatDecimalCents(totalCents) : undefined, '');
    }
    if (form.getValues('merchant') === '' || isProposed('merchant'))
      proposeValue('merchant', merchant ?? undefined, '');
    // A receipt is often months old. Where it supplies the amount, its null date replaces the default of today.
    if (date || isProposed('date') || (totalCents && !isAmountTyped)) proposeValue('date', date, defaultDate);
  });
  useEffect(() => applyReceipt(receipt ?? {}), [receipt]);
}
