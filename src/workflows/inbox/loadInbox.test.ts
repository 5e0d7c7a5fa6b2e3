import { buildTextFile, insertCapture } from '../../../test/captureFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { createTestContext, insertBusiness, insertExpense, insertReceipt } from '../../../test/records';
import { writeDraft } from '../../database/draftRepository';
import { undoChanges } from '../records/undoChanges';
import { deleteCapture } from './editCapture';
import { countVisibleCaptures, loadInbox } from './loadInbox';

test('lists each capture once, by its first page, newest first', async () => {
  const services = createTestServices();
  await insertCapture(services, buildTextFile('page 1.txt'), buildTextFile('page 2.txt'));
  await insertCapture(services, buildTextFile('newer.txt'));

  expect((await loadInbox(services)).captures).toMatchObject([
    { fileName: 'newer.txt', pageCount: 1 },
    { fileName: 'page 1.txt', pageCount: 2 },
  ]);
});

test('counts a capture of two pages once', async () => {
  const services = createTestServices();
  await insertCapture(services, buildTextFile('page 1.txt'), buildTextFile('page 2.txt'));

  expect(await countVisibleCaptures(services)).toBe(1);
});

test('omits a filed capture', async () => {
  const { services, business } = await createTestContext();
  await insertReceipt(services, { item: await insertExpense(services, { business }) });

  expect((await loadInbox(services)).captures).toEqual([]);
});

test('Undo of a deletion restores every page', async () => {
  const services = createTestServices();
  const [{ captureId }] = await insertCapture(services, buildTextFile('page 1.txt'), buildTextFile('page 2.txt'));
  const { changes } = await deleteCapture(services, captureId);

  await undoChanges(services, changes);

  expect((await loadInbox(services)).captures).toMatchObject([{ captureId, pageCount: 2 }]);
});

describe('a capture in the draft of a locked business', () => {
  async function createLockedDraft() {
    const services = createTestServices();
    const business = await insertBusiness(services, { name: 'Studio', isLocked: true });
    const { captureId } = await insertReceipt(services);
    const draft = { id: 'draft', href: '/item', title: 'expense', businessIds: [business.id] };
    await writeDraft(services.database, { ...draft, formValues: { captureIds: [captureId] } });
    return { services, business };
  }

  test('is replaced by the name of the business', async () => {
    const { services } = await createLockedDraft();

    expect(await loadInbox(services)).toMatchObject({ captures: [], lockedBusinesses: [{ name: 'Studio' }] });
  });

  test('is not counted', async () => {
    const { services } = await createLockedDraft();

    expect(await countVisibleCaptures(services)).toBe(0);
  });

  test('is listed once the business is unlocked', async () => {
    const { services, business } = await createLockedDraft();

    services.unlockedBusinessIds.add(business.id);

    expect((await loadInbox(services)).captures).toHaveLength(1);
  });
});
