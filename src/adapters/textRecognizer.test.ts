import { textRecognizer } from './textRecognizer';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    recognizeText: async () => [{ text: 'TOTAL', x: 0.25, y: 0.125, width: 0.5, height: 0.125 }],
  }),
}));

test('moves the origin of a Vision box from the bottom left to the top left', async () => {
  expect(await textRecognizer.recognizeText('file:///receipt.jpg')).toEqual([
    { text: 'TOTAL', x: 0.25, y: 0.75, width: 0.5, height: 0.125 },
  ]);
});
