import type { BusinessRange } from '../../database/checklistRepository';
import { type AttachedFile, listAttachedFiles, listBusinessItems } from '../../database/exportRepository';
import type { Database } from '../../database/schema';
import { groupBy } from '../../domain/collections/groupBy';
import { formatDate } from '../../domain/dates/calendarDate';
import { getFiscalQuarter } from '../../domain/dates/periods';
import { createReference, createSafeName, getReceiptDirectory, reserveUniqueName } from '../../domain/export/fileNames';
import type { ItemEvidence, PackageFile } from '../../domain/export/packageContent';
import { getItemBusinessIds, getItemTitle, type Item } from '../../domain/items/item';
import { formatCents, formatDecimalCents } from '../../domain/money/amounts';
import { formatPaymentLabel, type PaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import type { NamesById } from '../../domain/records/describeDifferences';
import { sumBusinessParts } from '../../domain/reports/businessParts';

/** What all businesses of a package look up. */
export type PackageLookups = {
  names: NamesById;
  paymentLabels: Map<string, PaymentLabel>;
  lockedBusinessIds: string[];
};

type EvidenceScope = BusinessRange & { safeName: string; fiscalStartMonth: number };

function listPackageFiles(attachedFiles: AttachedFile[], pathStem: string, label: string): PackageFile[] {
  return attachedFiles.map(({ type, filePath, sizeBytes, sha256, problem }, index) => ({
    type,
    filePath,
    sizeBytes,
    sha256,
    packagePath: `${pathStem}${index > 0 ? `_${index + 1}` : ''}${filePath.slice(filePath.lastIndexOf('.'))}`,
    label: attachedFiles.length > 1 ? `${label} ${index + 1}` : label,
    hasPreview: type === 'image' && problem === null,
  }));
}

function describeSplit(item: Item, otherBusinessId: string | undefined, names: NamesById): string {
  if (otherBusinessId) return `Split with ${names.get(otherBusinessId) ?? 'another business'}`;
  return item.allocations.length > 1 ? 'Split between two categories' : '';
}

function buildEvidence(
  scope: EvidenceScope,
  lookups: PackageLookups,
  item: Item,
  reference: string,
  files: AttachedFile[],
): ItemEvidence {
  const { names } = lookups;
  const amountCents = sumBusinessParts(item, scope.businessId);
  const directory = getReceiptDirectory(scope.safeName, getFiscalQuarter(item.date, scope.fiscalStartMonth).quarter);
  const nameParts = [item.date, createSafeName(item.merchant, 'Receipt'), formatDecimalCents(amountCents), reference];
  const pathStem = `${directory}/${nameParts.join('_')}`;
  const otherBusinessId = getItemBusinessIds(item).find((id) => id !== scope.businessId);
  const receipts = listPackageFiles(
    files.filter(({ type }) => type !== 'audio'),
    pathStem,
    'Receipt',
  );
  const ownEvidence = {
    reference,
    summary: `${getItemTitle(item)}, ${formatDate(item.date)}, ${formatCents(amountCents)}`,
    splitNote: describeSplit(item, otherBusinessId, names),
    eventNames: item.allocations.map(
      ({ businessId, eventId }) => (businessId === scope.businessId && eventId && names.get(eventId)) || '',
    ),
  };

  // As on screen, a split with a locked business shows its receipt and its own part, and nothing that the parts share.
  if (otherBusinessId && lookups.lockedBusinessIds.includes(otherBusinessId)) {
    return {
      paidWith: '',
      contacts: '',
      attendees: '',
      businessPurpose: '',
      note: '',
      files: receipts,
      ...ownEvidence,
    };
  }
  const paymentLabel = lookups.paymentLabels.get(item.paymentLabelId ?? '');
  const memos = listPackageFiles(
    files.filter(({ type }) => type === 'audio'),
    `${pathStem}_memo`,
    'Voice memo',
  );
  return {
    paidWith: paymentLabel ? formatPaymentLabel(paymentLabel) : '',
    contacts: item.contactIds.flatMap((id) => names.get(id) ?? []).join(', '),
    attendees: item.attendees,
    businessPurpose: item.businessPurpose,
    note: item.note,
    files: [...receipts, ...memos],
    ...ownEvidence,
  };
}

/** Returns the evidence of each item in `scope`, by item id, oldest first. */
export async function loadEvidence(
  database: Database,
  scope: EvidenceScope,
  lookups: PackageLookups,
): Promise<Map<string, ItemEvidence>> {
  const filesByItemId = groupBy(await listAttachedFiles(database, scope), (file) => file.itemId);
  const usedReferences = new Set<string>();
  return new Map(
    (await listBusinessItems(database, scope)).map((item) => {
      const reference = reserveUniqueName(usedReferences, createReference(item.id));
      return [item.id, buildEvidence(scope, lookups, item, reference, filesByItemId.get(item.id) ?? [])];
    }),
  );
}
