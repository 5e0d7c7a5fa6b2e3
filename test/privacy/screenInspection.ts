import { act, screen } from '@testing-library/react-native';
import { waitUntilSettled } from '../renderApp';

const DISPLAYED_PROP_PATTERN = /^(aria-|accessibility)|^(title|value|defaultValue|placeholder|source)$/;

/** Lists the text, labels, titles and image sources beneath `node`, those of hidden elements included. */
export function listRenderedTexts(node = screen.container) {
  if (typeof node === 'string') return [node];
  const propTexts = Object.entries(node.props)
    .filter(([name, value]) => DISPLAYED_PROP_PATTERN.test(name) && value !== undefined)
    .map(([, value]) => JSON.stringify(value));
  return [...propTexts, ...node.children.flatMap((child) => listRenderedTexts(child))];
}

export async function setAppStatuses(services, ...statuses) {
  for (const status of statuses) await act(() => services.appState.setStatus(status));
  await waitUntilSettled();
}
