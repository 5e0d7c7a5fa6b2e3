import { readdirSync } from 'node:fs';

/** The routes that display only what all businesses share. */
export const SHARED_ROUTES = [
  '/about',
  '/backup',
  '/categories',
  '/category',
  '/contact-editor',
  '/contacts',
  '/import',
  '/mileage-rate',
  '/mileage-rates',
  '/more',
  '/payment-label',
  '/payment-labels',
  '/restore',
  '/settings',
  '/sync',
  '/tax-helper',
  '/unassigned',
  '/vehicle',
  '/vehicles',
];

/** Links that display a record of Studio while it is unlocked. `{item.id}` is a field of `seedLockedBusiness`. */
export const GUARDED_LINKS = [
  '/',
  '/business-year?businessId={studio.id}&year=2026',
  '/business?id={studio.id}',
  '/checklist?businessIds={studio.id}&year=2026',
  '/conflicts',
  '/contact?id={contact.id}',
  '/event-editor?id={event.id}',
  '/event?id={event.id}',
  '/events',
  '/export-changes?businessIds={studio.id}&year=2026',
  '/figure?businessIds={studio.id}&year=2026',
  '/inbox',
  '/item?captureId={draftReceipt.captureId}',
  '/item?eventId={event.id}',
  '/item?id={item.id}',
  '/item?id={refund.id}',
  '/item?id={split.id}',
  '/item?id={splitRefund.id}',
  '/item?purchaseId={item.id}',
  '/item?purchaseId={split.id}',
  '/recently-deleted',
  '/records',
  '/recurring',
  '/recurring-due?templateId={splitTemplate.id}&dueDate=2026-09-01',
  '/recurring-due?templateId={template.id}&dueDate=2026-08-01',
  '/recurring-due?templateId={template.id}&dueDate=2026-10-01',
  '/recurring-template?id={template.id}',
  '/recurring-template?itemId={item.id}',
  '/reports?year=2026',
  '/running-trip',
  '/statement-row?id={item.id}&kind=expense&date=2026-10-01&amountCents=-100&paymentLabelId={card.id}&formatId=chase',
  '/trip?id={trip.id}',
  '/trips',
  '/vehicle-year?year=2026',
  // This link ends the running trip, so it is last.
  '/stop-trip?id={runningTrip.id}',
];

/** Links that come close to Studio's records, but are not expected to display one even while it is unlocked. */
export const INDIRECT_LINKS = [
  '/checklist?businessIds={bakery.id}&year=2026',
  '/export?businessIds={studio.id}&year=2026',
  '/figure?businessIds={bakery.id}&year=2026',
  '/inbox-review',
  '/item?captureId={inboxReceipt.captureId}',
  '/item?captureId={receipt.captureId}',
];

export function resolveLink(link, records) {
  return link.replace(/\{(\w+)\.(\w+)\}/g, (_, recordName, field) => records[recordName][field]);
}

/** Lists the pathname of each route file in src/app. */
export function listRoutePathnames() {
  return readdirSync('src/app', { recursive: true })
    .filter((path) => /(^|\/)[a-z[][^/]*\.tsx$/.test(path))
    .map((path) => `/${path.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
}
