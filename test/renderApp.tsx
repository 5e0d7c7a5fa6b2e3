import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { DialogHost } from '../dev/fakes/DialogHost';
import { fakeControls } from '../dev/fakes/controls';
import { ServicesContext } from '../src/features/shell/servicesContext';

// expo-router/testing-library installs a Reanimated mock that lacks the listeners that Swipeable needs.
jest.dontMock('react-native-reanimated');

const SETTLE_ROUND_COUNT = 6;
const PRESSABLE_ROLES = /^(button|checkbox|link|radio)$/;

/** Lets chained queries and their renders finish. The fakes complete without real time passing. */
export async function waitUntilSettled() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Renders the real routes over `services`, under Jest's fake timers. */
export async function renderApp(services, initialUrl = '/') {
  const allServices = { ...services, controls: fakeControls };
  function Wrapper({ children }) {
    return (
      <ServicesContext value={allServices}>
        {children}
        <DialogHost dialogs={services.dialogs} />
      </ServicesContext>
    );
  }
  const app = await renderRouter('./src/app', { wrapper: Wrapper, initialUrl });
  await waitUntilSettled();
  return app;
}

export async function navigateTo(href) {
  await act(() => router.navigate(href));
  await waitUntilSettled();
}

/** Presses the control with the accessible `name`, within the open dialog if there is one. */
export async function pressButton(name) {
  const dialog = screen.queryByTestId('dialog');
  await fireEvent.press((dialog ? within(dialog) : screen).getByRole(PRESSABLE_ROLES, { name }));
  await waitUntilSettled();
}

export async function fillField(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

export async function chooseDate(date, label = 'Date') {
  const rowName = new RegExp(`^${label},`);
  await pressButton(rowName);
  await fillField('Date as YYYY-MM-DD', date);
  await pressButton(rowName);
}
