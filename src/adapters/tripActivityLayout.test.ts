import { runInNewContext } from 'node:vm';
import { renderTripActivity } from './tripActivityLayout';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

// These views are among those that expo-widgets renders, in ios/Widgets/ViewRenderer.swift.
const VIEW_NAMES = ['HStack', 'Image', 'Link', 'Spacer', 'Text', 'VStack'];
const MODIFIER_NAMES = [
  'background',
  'clipShape',
  'font',
  'foregroundStyle',
  'frame',
  'monospacedDigit',
  'opacity',
  'padding',
];

const STOP_URL = 'app:///stop-trip?id=a';
const PROGRESS = { startedAt: Date.UTC(2026, 5, 1), milesText: '2.5 mi' };

function createElement(type, props) {
  return { type, ...props };
}

/** Evaluates the compiled layout without its module scope, as the widget extension does, and returns it as JSON. */
function evaluateLayout(props, environment = {}) {
  const globals = {
    _jsx: createElement,
    _jsxs: createElement,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIER_NAMES.map((name) => [name, () => name])),
  };
  return JSON.stringify(
    runInNewContext(`(${renderTripActivity})`, globals)({ stopUrl: STOP_URL, ...props }, environment),
  );
}

test('shows the miles and a timer from the start', () => {
  const layout = evaluateLayout({ progress: PROGRESS });

  expect(layout).toContain('2.5 mi');
  expect(layout).toContain('"date":"2026-06-01T00:00:00.000Z","dateStyle":"timer"');
});

test('marks stale miles', () => {
  expect(evaluateLayout({ progress: PROGRESS }, { isStale: true })).toContain('No GPS');
});

test('links to Stop without any progress', () => {
  expect(evaluateLayout({})).toContain(`"type":"Link","destination":"${STOP_URL}"`);
});
