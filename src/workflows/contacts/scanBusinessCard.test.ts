import { answerDialog } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { scanBusinessCard } from './scanBusinessCard';

function buildLine(text) {
  return { text, x: 0.1, y: 0.1, width: 0.5, height: 0.1 };
}

test('the back of a card fills the fields that the front lacks', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.textRecognizer, 'recognizeText')
    .mockResolvedValueOnce([buildLine('Dana Whitfield')])
    .mockResolvedValueOnce([buildLine('orders@example.com')]);

  const [details] = await Promise.all([scanBusinessCard(services), answerDialog(services, 'Two-page invoice')]);

  expect(details).toMatchObject({ name: 'Dana Whitfield', email: 'orders@example.com' });
});

test('a card is not left for recovery as a receipt when OCR fails', async () => {
  const services = createTestServices();
  jest.spyOn(services.textRecognizer, 'recognizeText').mockRejectedValue(new Error('Vision failed'));

  await Promise.allSettled([scanBusinessCard(services), answerDialog(services, 'Business card')]);

  expect(await services.documentScanner.listLeftoverPages()).toEqual([]);
});
