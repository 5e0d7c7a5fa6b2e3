import type { ReactNode } from 'react';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { isProposalEmpty } from '../../domain/receipts/receiptProposal';
import { Banner } from '../../ui/Banner';
import type { ReceiptReading } from './useReceiptReading';

const UNREADABLE_MESSAGE = "Couldn't read this receipt. It is kept, so just type the details.";

export function ReceiptNotices({ isReading, receipt, error }: ReceiptReading): ReactNode {
  if (isReading) return <Banner symbol="doc.viewfinder" message="Reading the receipt…" />;
  if (error)
    return <Banner tone="warning" message={error instanceof UserFacingError ? error.message : UNREADABLE_MESSAGE} />;
  if (!receipt) return null;
  return (
    <>
      {isProposalEmpty(receipt) && <Banner tone="warning" message={UNREADABLE_MESSAGE} />}
      {receipt.foreignCurrency !== null && (
        <Banner
          tone="warning"
          message={`This receipt is in ${receipt.foreignCurrency}. Enter the dollar amount from your card statement.`}
        />
      )}
      {receipt.isReturn && <Banner symbol="arrow.uturn.backward" message="This looks like a return." />}
      {receipt.showsCardNumber && (
        <Banner
          tone="warning"
          symbol="creditcard"
          message="This photo shows a full card number. The text keeps only its last four digits. Cover the number and scan again to leave it out of the photo too."
        />
      )}
    </>
  );
}
