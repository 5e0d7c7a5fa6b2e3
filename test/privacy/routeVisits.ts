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
  '/item?eventId={event.id}',
  '/item?id={item.id}',
  '/item?id={refund.id}',
  '/item?id={split.id}',
  '/item?id={splitRefund.id}',
  '/item?purchaseId={item.id}',
  '/item?purchaseId={split.id}',
  '/recently-deleted',
  '/recurring',
  '/recurring-due?templateId={splitTemplate.id}&dueDate=2026-09-01',
  '/recurring-due?templateId={template.id}&dueDate=2026-08-01',
  '/recurring-due?templateId={template.id}&dueDate=2026-10-01',
  '/recurring-template?id={template.id}',
  '/recurring-template?itemId={item.id}',
  '/running-trip',
  '/statement-row?id={item.id}&kind=expense&date=2026-10-01&amountCents=-100&paymentLabelId={card.id}&formatId=chase',
  '/trip?id={trip.id}',
  '/vehicle-year?year=2026',
  // A tab stays mounted once it has opened, and would slow down every later link.
  '/',
  '/records',
  '/reports?year=2026',
  '/trips',
  // These links discard the draft and end the running trip, so they are last.
  '/item?captureId={draftReceipt.captureId}',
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
