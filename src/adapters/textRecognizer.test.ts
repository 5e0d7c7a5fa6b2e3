import { textRecognizer } from './textRecognizer';

let mockObservations;

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    recognizeText: async (_imageUri, minTextHeight = 1 / 32) =>
      mockObservations.filter(({ height }) => height >= minTextHeight),
  }),
}));

test('moves the origin of a Vision box from the bottom left to the top left', async () => {
  mockObservations = [{ text: 'TOTAL', x: 0.25, y: 0.125, width: 0.5, height: 0.125 }];

  expect(await textRecognizer.recognizeText('file:///receipt.jpg')).toEqual([
    { text: 'TOTAL', x: 0.25, y: 0.75, width: 0.5, height: 0.125 },
  ]);
});

test('recognizes a line of a receipt with 200 rows', async () => {
  mockObservations = [{ text: 'TOTAL', x: 0.25, y: 0.125, width: 0.5, height: 1 / 200 }];

  expect(await textRecognizer.recognizeText('file:///receipt.jpg')).toMatchObject([{ text: 'TOTAL' }]);
});
