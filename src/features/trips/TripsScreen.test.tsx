import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, insertBusiness, insertRecord, insertTrip } from '../../../test/records';
import { fillField, navigateTo, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import {
  createRunningTripContext,
  deliverBatch,
  launchProcess,
  setElapsedSeconds,
  stopRunningTrip,
  TEN_MILE_DRIVE,
} from '../../../test/tripFixtures';
import { listLiveRecords } from '../../database/recordStore';
import { PROPOSED_VALUE_HINT } from '../../ui/fields/FieldRow';
import { startTrip } from '../../workflows/trips/trackTrip';

describe('a GPS trip', () => {
  test('survives a restart, stops through the link of the Live Activity, and saves its miles and value', async () => {
    const firstProcess = launchProcess();
    await insertBusiness(firstProcess);
    const firstApp = await renderApp(firstProcess);
    await pressButton('Start trip');
    await firstApp.unmount();
    await deliverBatch(firstProcess, TEN_MILE_DRIVE.slice(0, 300));
    const { stopHref } = firstProcess.tripActivity.getContent();

    const secondProcess = launchProcess({ storage: firstProcess.storage });
    await deliverBatch(secondProcess, TEN_MILE_DRIVE.slice(300));
    await renderApp(secondProcess, stopHref);
    await fillField('To', 'Market');
    await fillField('Purpose', 'Delivery');
    await pressButton('Save');
    await navigateTo('/trips');

    expect(screen.getByRole('button', { name: 'Market, Jun 1 · 10.0 mi · Delivery, $7.25' })).toBeVisible();
    expect(screen.getByText('Worth $7.25')).toBeVisible();
  });

  test('offers manual entry when the location is approximate', async () => {
    const { services } = await createTestContext();
    services.locationTracker.setPermission('approximate');
    await renderApp(services, '/trips');

    await pressButton('Start trip');
    expect(screen.getByText('Precise Location is off')).toBeVisible();
    await pressButton('Enter miles');

    expect(screen.getByLabelText('Miles')).toBeVisible();
  });

  test('shows its miles, its elapsed time and a lost signal', async () => {
    const { services } = await createRunningTripContext();
    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 241));
    setElapsedSeconds(services, 420);

    await renderApp(services, '/running-trip');

    expect(screen.getByLabelText('4.0 miles')).toBeVisible();
    expect(screen.getByLabelText('Elapsed time 7:00')).toBeVisible();
    expect(screen.getByText(/^No GPS for 3 min/)).toBeVisible();
    expect(screen.getByText(/^Weak GPS signal/)).toBeVisible();
  });

  test('asks whether to stop after 12 hours, until the owner answers', async () => {
    const { services } = await createRunningTripContext();
    setElapsedSeconds(services, 12 * 3600);
    await renderApp(services, '/running-trip');
    expect(screen.getByText(/^Still driving/)).toBeVisible();

    await pressButton('Keep going');

    expect(screen.queryByText(/^Still driving/)).toBeNull();
  });

  test('waits on Home when its review is cancelled', async () => {
    const { services } = await createRunningTripContext();
    await deliverBatch(services, TEN_MILE_DRIVE);
    await renderApp(services);
    await pressButton('Trip in progress, 10.0 mi · 10:00');

    await navigateTo(services.tripActivity.getContent().stopHref);
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: '1 trip to review, Jun 1 · Not counted yet, 10.0 mi' })).toBeVisible();
  });

  test('keeps the measured distance beside an edited one', async () => {
    const { services } = await createRunningTripContext();
    await deliverBatch(services, TEN_MILE_DRIVE);
    await renderApp(services, '/running-trip');

    await pressButton('Stop trip');
    await fillField('Miles', '11');
    await pressButton('Save');

    expect(await listLiveRecords(services.database, 'trip')).toMatchObject([
      { status: 'saved', distanceTenths: 110, measuredDistanceTenths: 100 },
    ]);
  });

  test('of a locked business has a banner without figures', async () => {
    const { services } = await createRunningTripContext({ isLocked: true });
    await deliverBatch(services, TEN_MILE_DRIVE);
    services.unlockedBusinessIds.clear();

    await renderApp(services);
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Stop trip' })).toBeVisible();
    expect(screen.queryByText(/10\.0|10:00/)).toBeNull();
  });
});

describe('a label that is suggested from another business', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await createRunningTripContext());
    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 301));
    const clinic = await insertBusiness(services, { name: 'Clinic', isLocked: true });
    const earlierTrip = await stopRunningTrip(services);
    await insertTrip(services, {
      ...earlierTrip,
      business: clinic,
      businessId: clinic.id,
      status: 'saved',
      endLabel: 'Patient',
    });
    await startTrip(services);
    await deliverBatch(services, TEN_MILE_DRIVE.slice(300));
    services.unlockedBusinessIds.add(clinic.id);
    await renderApp(services, services.tripActivity.getContent().stopHref);
  });

  test('is marked as proposed', () => {
    expect(screen.getByDisplayValue('Patient')).toHaveProp('accessibilityHint', PROPOSED_VALUE_HINT);
  });

  test('is hidden when that business locks again', async () => {
    await act(() => services.appState.setStatus('background'));
    await waitUntilSettled();

    expect(screen.queryByDisplayValue('Patient', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the trip form', () => {
  let services, trip;
  beforeEach(async () => {
    const context = await createTestContext({ now: '2026-03-20T12:00:00Z' });
    services = context.services;
    trip = await insertTrip(services, { business: context.business, date: '2026-03-03', startLabel: 'Shop' });
  });

  test('logs a frequent route as a round trip on several dates', async () => {
    await renderApp(services, '/trips');
    await pressButton('Enter miles');

    await pressButton('Use Shop → Market, 10.0 mi');
    await fireEvent(screen.getByRole('switch', { name: 'Round trip' }), 'valueChange', true);
    await pressButton(/^Also on/);
    await pressButton('Fri, Mar 13, 2026');
    await pressButton('Done');
    await pressButton('Save');

    expect(
      screen.getAllByRole('button', { name: /Mar (13|20) · 20\.0 mi round trip · Delivery, \$14\.50$/ }),
    ).toHaveLength(2);
  });

  test('saves the same route on the same date only after "Save anyway"', async () => {
    services.setNow('2026-03-03T18:00:00Z');
    await renderApp(services, '/trip');
    await pressButton(/^Use Shop/);

    await pressButton('Save');
    expect(await listLiveRecords(services.database, 'trip')).toHaveLength(1);
    await pressButton('Save anyway');

    expect(await listLiveRecords(services.database, 'trip')).toHaveLength(2);
  });

  test('restores a draft after a restart', async () => {
    const firstApp = await renderApp(services, '/trip');
    await fillField('To', 'Airport');
    await waitUntilSettled();
    await firstApp.unmount();

    await renderApp(launchProcess({ storage: services.storage }), '/trip');

    expect(screen.getByDisplayValue('Airport')).toBeVisible();
  });

  test('loads an earlier version from History', async () => {
    await insertTrip(services, { ...trip, business: { id: trip.businessId }, distanceTenths: 990 });
    await renderApp(services, `/trip?id=${trip.id}`);

    await pressButton(/^History/);
    await pressButton('Use this version');

    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('10.0');
  });

  test('deletes a trip', async () => {
    await renderApp(services, `/trip?id=${trip.id}`);

    await pressButton('Delete trip');

    expect(await listLiveRecords(services.database, 'trip')).toEqual([]);
  });

  test('opens a parking expense on the date of the trip', async () => {
    await renderApp(services, `/trip?id=${trip.id}`);

    await pressButton('Add parking or tolls');

    expect(screen.getByLabelText(/^Category, Parking/)).toBeVisible();
    expect(screen.getByLabelText('Date, Mar 3, 2026')).toBeVisible();
  });
});

describe('the Trips tab', () => {
  test('asks for a missing rate instead of showing a value of zero', async () => {
    const { services, business } = await createTestContext({ now: '2098-06-01T12:00:00Z' });
    await insertTrip(services, { business, date: '2098-03-03' });

    await renderApp(services, '/trips');

    expect(screen.getByRole('button', { name: 'Add rate' })).toBeVisible();
    expect(screen.queryByText(/\$0\.00/)).toBeNull();
  });

  test('asks for the odometer in January until it is entered', async () => {
    const { services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' });
    await insertTrip(services, { business, date: '2026-03-03' });
    await renderApp(services, '/trips');

    await pressButton('Add reading');
    await fillField('Year end', '48,250');
    await pressButton('Save');

    expect(screen.getByText('Saved for 2026')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add reading' })).toBeNull();
  });
});

test('a past trip can be filed under an archived vehicle', async () => {
  const { services, business } = await createTestContext();
  const van = await insertRecord(services, 'vehicle', { name: 'Van', inServiceDate: null, isArchived: true });
  const trip = await insertTrip(services, { business });
  await renderApp(services, `/trip?id=${trip.id}`);

  await pressButton('Vehicle, My car');
  await pressButton('Van, Archived');
  await pressButton('Save');

  expect(await listLiveRecords(services.database, 'trip')).toMatchObject([{ vehicleId: van.id }]);
});
