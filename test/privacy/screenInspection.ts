import { act, screen } from '@testing-library/react-native';
import { waitUntilSettled } from '../renderApp';

const DISPLAYED_PROP_PATTERN = /^(aria-|accessibility)|^(title|value|defaultValue|placeholder|source)$/;

/** Lists the text, labels, titles and image sources beneath `node`. `includesHidden` adds the unfocused screens. */
export function listRenderedTexts({ node = screen.container, includesHidden = true } = {}) {
  if (typeof node === 'string') return [node];
  if (node.props['aria-hidden'] && !includesHidden) return [];
  const propTexts = Object.entries(node.props)
    .filter(([name, value]) => DISPLAYED_PROP_PATTERN.test(name) && value !== undefined)
    .map(([, value]) => JSON.stringify(value));
  return [...propTexts, ...node.children.flatMap((child) => listRenderedTexts({ node: child, includesHidden }))];
}

export async function setAppStatuses(services, ...statuses) {
  for (const status of statuses) await act(() => services.appState.setStatus(status));
  await waitUntilSettled();
}
