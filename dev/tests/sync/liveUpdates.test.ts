import { rateCombination } from '../../../src/redux/sync/queueThunks';
import { flushPromises } from '../../../src/testing/fakes/clock';
import { buildRecord, createTestbed, RETRY_WINDOW_MS } from './testbed';

let testbed: ReturnType<typeof createTestbed>;

beforeEach(() => {
  testbed = createTestbed();
});

test('a record from another phone arrives without any action', async () => {
  const [first, second] = [await testbed.addPhone(), await testbed.addPhone()];

  const { id } = await first.createRecord();

  expect(second.getRecord(id)).toEqual(first.getRecord(id));
});

test('a change made while the socket was down arrives after it reconnects', async () => {
  const [first, second] = [await testbed.addPhone(), await testbed.addPhone()];
  testbed.server.closeSockets();
  const { id } = await first.createRecord();
  expect(second.getRecord(id)).toBeUndefined();

  await testbed.advanceTime(RETRY_WINDOW_MS);

  expect(second.getRecord(id)).toBeDefined();
});

test('without a socket, a change arrives when the user returns to the app', async () => {
  testbed.server.setFaults([{ request: 'GET /events', lose: 'request' }]);
  const [first, second] = [await testbed.addPhone(), await testbed.addPhone()];
  const { id } = await first.createRecord();

  second.services.appLifecycle.setActive(false);
  second.services.appLifecycle.setActive(true);
  await flushPromises();

  expect(second.getRecord(id)).toBeDefined();
});

test('the socket closes in the background', async () => {
  const phone = await testbed.addPhone();

  phone.services.appLifecycle.setActive(false);
  await testbed.advanceTime(RETRY_WINDOW_MS);

  expect(testbed.server.state.sockets.size).toBe(0);
});

test('a catalogue event refreshes the catalogue of a signed-out phone', async () => {
  const phone = await testbed.addPhone({ user: undefined });
  const record = buildRecord({ source: 'catalogue' });

  testbed.server.seedData({ combinations: [record] });
  await flushPromises();

  expect(phone.getState().catalogue.recordsById[record.id]).toEqual(record);
});

test('a rating event updates the average of an own record', async () => {
  const phone = await testbed.addPhone();
  const { id } = await phone.createRecord();
  const rating = { ratingAvg: 4.5, ratingCount: 2 };

  testbed.server.state.publishEvent({
    type: 'rating',
    combinationId: id,
    ...rating,
  });
  await flushPromises();

  expect(phone.getRecord(id)).toMatchObject(rating);
});

test('without a socket, rating a catalogue record updates its average', async () => {
  const record = buildRecord({ source: 'catalogue' });
  testbed.server.seedData({
    combinations: [record],
    faults: [{ request: 'GET /events', lose: 'request' }],
  });
  const phone = await testbed.addPhone();

  await phone.runThunk(rateCombination(record, 4));

  expect(phone.getState().catalogue.recordsById[record.id]?.ratingAvg).toBe(4);
});
