import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { GUARDED_LINKS, INDIRECT_LINKS, listRoutePathnames, resolveLink, SHARED_ROUTES } from './routeVisits';
import { listRenderedTexts, setAppStatuses } from './screenInspection';
import { seedLockedBusiness } from './seedLockedBusiness';

const ALL_LINKS = [...SHARED_ROUTES, ...INDIRECT_LINKS, ...GUARDED_LINKS];

async function createSweep() {
  const services = createTestServices();
  services.authenticator = { authenticate: async () => 'cancelled' };
  const records = await seedLockedBusiness(services);
  return {
    services,
    records,
    openLink: (link) => renderApp(services, resolveLink(link, records)),
    listMarkers: () => listRenderedTexts().filter((text) => records.markerPattern.test(text)),
  };
}

test('the sweep visits every route', () => {
  expect(new Set(ALL_LINKS.map((link) => link.split('?')[0]))).toEqual(new Set(listRoutePathnames()));
});

test('no route renders a marker of a business that was never unlocked', async () => {
  const { openLink, listMarkers } = await createSweep();
  const leaks = [];

  for (const link of ALL_LINKS) {
    await openLink(link);
    leaks.push(...listMarkers().map((marker) => `${link}: ${marker}`));
    await screen.unmount();
  }

  expect(leaks).toEqual([]);
});

describe('with each route open as the app goes to the background', () => {
  const linksWithoutMarker = [];
  const leaks = [];

  beforeAll(async () => {
    const { services, records, openLink, listMarkers } = await createSweep();
    for (const link of [...INDIRECT_LINKS, ...GUARDED_LINKS]) {
      services.unlockedBusinessIds.add(records.studio.id);
      await openLink(link);
      if (listMarkers().length === 0) linksWithoutMarker.push(link);
      await setAppStatuses(services, 'inactive', 'background', 'active');
      leaks.push(...listMarkers().map((marker) => `${link}: ${marker}`));
      await screen.unmount();
    }
  });

  test('every guarded link renders a marker before the relock', () => {
    expect(linksWithoutMarker).toEqual(INDIRECT_LINKS);
  });

  test('no route renders a marker after the relock', () => {
    expect(leaks).toEqual([]);
  });
});
