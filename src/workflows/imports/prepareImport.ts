import type { WriteServices } from '../../database/writeTransaction';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { buildExportedItems, type ExportedItem } from '../../domain/imports/appExports/itemImport';
import { buildExportedTrips, type ExportedTrip } from '../../domain/imports/appExports/tripImport';
import { buildStatement, type Statement } from '../../domain/imports/statements/statement';
import type { PaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import { type ImportPreview, rememberMapping } from './importPreview';

/** The rows of an accepted preview, with their derived ids. */
export type PreparedImport = { statement: Statement } | { items: ExportedItem[] } | { trips: ExportedTrip[] };

/** Accepts `preview` and remembers its mapping. Only a statement needs `paymentLabel`. */
export async function prepareImport(
  services: WriteServices,
  preview: ImportPreview,
  paymentLabel?: PaymentLabel,
  onProgress?: ProgressListener,
): Promise<PreparedImport> {
  const { file, mapping, rows } = preview;
  if (!rows) throw new TypeError('preview.rows must not be null');
  await rememberMapping(services, preview);

  if (mapping.contentType === 'trips')
    return { trips: await buildExportedTrips(rows.tripRows, file.layout, onProgress) };
  if (mapping.contentType === 'items')
    return { items: await buildExportedItems(rows.moneyRows, file.layout, onProgress) };
  if (!paymentLabel) throw new UserFacingError('Choose the card or account that this statement is for.');
  return { statement: await buildStatement(rows.moneyRows, { paymentLabel, file }, onProgress) };
}
