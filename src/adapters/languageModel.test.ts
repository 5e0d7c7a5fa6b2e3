import { EventEmitter } from 'node:events';
import { Platform, TurboModuleRegistry } from 'react-native';
import { languageModel } from './languageModel';

jest.mock('react-native', () => ({ Platform: {}, TurboModuleRegistry: { getEnforcing: jest.fn() } }));

let events, nativeModule;

beforeEach(() => {
  events = new EventEmitter();
  function subscribeTo(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }
  nativeModule = {
    isAvailable: jest.fn(),
    generateStream: jest.fn(() => 'stream-1'),
    cancelStream: jest.fn(),
    onStreamUpdate: (listener) => subscribeTo('update', listener),
    onStreamComplete: (listener) => subscribeTo('complete', listener),
    onStreamError: (listener) => subscribeTo('error', listener),
  };
  TurboModuleRegistry.getEnforcing.mockReturnValue(nativeModule);
});

function startReply() {
  const controller = new AbortController();
  const texts = [];
  const reply = languageModel.streamReply({
    messages: [{ role: 'user', content: 'Is lunch deductible?' }],
    maxTokens: 500,
    signal: controller.signal,
    onText: (text) => texts.push(text),
  });
  return { controller, texts, reply };
}

test.each([
  ['18.6', false, 'unsupportedOs'],
  ['26.0', false, 'unavailable'],
  ['26.0', true, 'available'],
])('on iOS %s, isAvailable() = %s means %s', (version, isAvailable, expectedAvailability) => {
  Platform.Version = version;
  nativeModule.isAvailable.mockReturnValue(isAvailable);

  expect(languageModel.getAvailability()).toBe(expectedAvailability);
});

test('passes on the cumulative content of its own stream only', async () => {
  const { texts, reply } = startReply();

  events.emit('update', { streamId: 'stream-1', content: 'Half' });
  events.emit('update', { streamId: 'stream-0', content: 'Stale' });
  events.emit('error', { streamId: 'stream-0', error: 'Cancelled' });
  events.emit('update', { streamId: 'stream-1', content: 'Half of it.' });
  events.emit('complete', { streamId: 'stream-1' });
  await reply;

  expect(texts).toEqual(['Half', 'Half of it.']);
});

test('cancels the stream on abort, and resolves without a completion event', async () => {
  const { controller, reply } = startReply();

  controller.abort();
  await reply;

  expect(nativeModule.cancelStream).toHaveBeenCalledWith('stream-1');
});

test('rejects with the description of a stream error', async () => {
  const { reply } = startReply();

  events.emit('error', { streamId: 'stream-1', error: 'Exceeded model context window size' });

  await expect(reply).rejects.toThrow('Exceeded model context window size');
});

test('removes its listeners when generateStream throws', async () => {
  nativeModule.generateStream.mockImplementation(() => {
    throw new Error('Apple Intelligence not available on this iOS version');
  });

  await expect(startReply().reply).rejects.toThrow('not available');

  expect(events.eventNames()).toEqual([]);
});
