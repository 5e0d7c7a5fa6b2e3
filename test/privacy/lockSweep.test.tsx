import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { selectBusiness } from '../../src/workflows/businesses/businessScope';
import { createTestServices } from '../createTestServices';
import { navigateTo, pressButton, renderApp, waitUntilSettled } from '../renderApp';
import { GUARDED_LINKS, INDIRECT_LINKS, listRoutePathnames, resolveLink, SHARED_ROUTES } from './routeVisits';
import { listRenderedTexts, setAppStatuses } from './screenInspection';
import { seedLockedBusiness } from './seedLockedBusiness';

/** One element per link: the pathname that opened, and the markers that were rendered in each state of the lock. */
const visits = [];

async function unlockWithoutPrompt(services, business) {
  services.unlockedBusinessIds.add(business.id);
  // Writing a setting refetches every query, as an unlock does.
  await selectBusiness(services, null);
  await waitUntilSettled();
}

async function returnToTabs(services) {
  if (router.canDismiss()) await act(() => router.dismissAll());
  if (services.dialogs.getOpenDialog()) await pressButton('Discard');
}

// Mounting a screen is the slow step, so each link is opened once and inspected in all three states.
beforeAll(async () => {
  const services = { ...createTestServices(), authenticator: { authenticate: async () => 'cancelled' } };
  const records = await seedLockedBusiness(services);
  const listMarkers = (options) => listRenderedTexts(options).filter((text) => records.markerPattern.test(text));
  const app = await renderApp(services, '/more');

  for (const link of [...SHARED_ROUTES, ...INDIRECT_LINKS, ...GUARDED_LINKS]) {
    await navigateTo(resolveLink(link, records));
    const visit = { link, pathname: app.getPathname(), locked: listMarkers(), unlocked: [], relocked: [] };
    if (!SHARED_ROUTES.includes(link)) {
      await unlockWithoutPrompt(services, records.studio);
      visit.unlocked = listMarkers({ includesHidden: false });
      await setAppStatuses(services, 'inactive', 'background', 'active');
      visit.relocked = listMarkers();
    }
    visits.push(visit);
    await returnToTabs(services);
  }
});

function listLeaks(state) {
  return visits.flatMap((visit) => visit[state].map((marker) => `${visit.link}: ${marker}`));
}

test('the sweep opens every route', () => {
  expect(new Set(visits.map(({ pathname }) => pathname))).toEqual(new Set(listRoutePathnames()));
});

test('no route renders a marker when it opens while the business is locked', () => {
  expect(listLeaks('locked')).toEqual([]);
});

test('every guarded link renders a marker while the business is unlocked', () => {
  expect(visits.filter(({ unlocked }) => unlocked.length > 0).map(({ link }) => link)).toEqual(GUARDED_LINKS);
});

test('no open route renders a marker after the app has been in the background', () => {
  expect(listLeaks('relocked')).toEqual([]);
});
