import { listRecords } from '../../../src/domain/recordTable';
import { deleteAccount } from '../../../src/redux/account/accountThunks';
import { selectSyncStatus } from '../../../src/redux/sync/syncSelectors';
import { FIXED_USER } from '../../fakeServer/users';
import {
  buildRecord,
  createTestbed,
  RETRY_WINDOW_MS,
  type TestPhone,
} from './testbed';

const PULL = 'GET /combinations';
const UNAVAILABLE = { status: 503, code: 'unavailable' } as const;

let testbed: ReturnType<typeof createTestbed>;

beforeEach(() => {
  testbed = createTestbed();
});

function seedRecords(recordCount: number) {
  const combinations = Array.from({ length: recordCount }, () =>
    buildRecord({ ownerId: FIXED_USER.id }),
  );
  testbed.server.seedData({ combinations });
  return combinations;
}

describe('a response lost after the commit', () => {
  test('the retry creates no duplicate and no second revision', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', lose: 'response', count: 1 }]);

    await phone.createRecord();
    await testbed.advanceTime(RETRY_WINDOW_MS);

    expect(testbed.countRequests('PUT')).toBe(2);
    expect(testbed.server.state.combinations.size).toBe(1);
    expect(testbed.server.state.latestRevision).toBe(1);
    expect(phone.listPending()).toEqual([]);
  });

  test('deleting a record that the server never had succeeds', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    await phone.editRecord(await phone.createRecord(), { deleted: true });

    await phone.setConnected(true);

    expect(selectSyncStatus(phone.getState())).toBe('upToDate');
  });
});

describe.each([
  ['an edit', { notes: 'Later' }],
  ['a deletion', { deleted: true }],
])('%s during a push', (_name, changes) => {
  async function changeDuringPush() {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([
      { request: 'PUT', delayMs: 1000, count: 1 },
      { lose: 'request' },
    ]);
    const record = await phone.createRecord();
    await phone.editRecord(record, changes);
    await testbed.advanceTime(1000);
    return { phone, record };
  }

  test('stays pending after the earlier change is acknowledged', async () => {
    const { phone, record } = await changeDuringPush();

    expect(phone.getRecord(record.id)).toMatchObject(changes);
    expect(phone.listPending()).toHaveLength(1);
  });

  test('reaches the server afterwards', async () => {
    const { record } = await changeDuringPush();

    testbed.server.setFaults([]);
    await testbed.advanceTime(RETRY_WINDOW_MS);

    expect(testbed.getServerRecord(record.id)).toMatchObject(changes);
  });
});

describe('a failed sync', () => {
  test('a failed pull leaves the cursor and the records unchanged', async () => {
    const phone = await testbed.addPhone();
    const storedValues = new Map(phone.services.storage.values);
    testbed.server.setFaults([{ request: PULL, error: UNAVAILABLE }]);

    seedRecords(1);
    await phone.requestSync();

    expect(selectSyncStatus(phone.getState())).toBe('server');
    expect(phone.services.storage.values).toEqual(storedValues);
  });

  test('a page that cannot be stored is pulled again', async () => {
    const phone = await testbed.addPhone();
    phone.services.storage.faults.failWrites = true;
    seedRecords(2);
    await phone.requestSync();
    expect(selectSyncStatus(phone.getState())).toBe('storage');

    phone.services.storage.faults.failWrites = false;
    await testbed.advanceTime(RETRY_WINDOW_MS);

    expect(listRecords(phone.getState().personal.combinations)).toHaveLength(2);
  });

  test('a failed push stays queued across a restart', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', error: UNAVAILABLE }]);
    await phone.createRecord();

    await phone.restartApp();

    expect(phone.listPending()).toHaveLength(1);
  });

  test('an entry is still sent after an hour of failures', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', error: UNAVAILABLE }]);
    const record = await phone.createRecord();
    await testbed.advanceTime(60 * 60_000);

    testbed.server.setFaults([]);
    await testbed.advanceTime(RETRY_WINDOW_MS);

    expect(testbed.getServerRecord(record.id)).toBeDefined();
  });

  test('retries back off', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', lose: 'request' }]);

    await phone.createRecord();
    await testbed.advanceTime(31_000);

    // The delays are at most 1, 2, 4, 8 and 16 s, and at least half of that.
    expect(testbed.countRequests('PUT')).toBe(6);
  });
});

describe('a repeated pull', () => {
  async function pullEverythingAgain(phone: TestPhone) {
    phone.services.storage.values.delete(`syncCheckpoint/${FIXED_USER.id}`);
    await phone.restartApp();
  }

  test('changes no record', async () => {
    seedRecords(3);
    const phone = await testbed.addPhone();
    const { personal } = phone.getState();

    await pullEverythingAgain(phone);

    expect(phone.getState().personal).toEqual(personal);
  });

  test('does not overwrite a pending edit', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    testbed.server.setFaults([
      { request: 'PUT', error: { status: 500, code: 'internal' } },
    ]);
    await phone.editRecord(record, { notes: 'Pending' });

    await pullEverythingAgain(phone);

    expect(phone.getRecord(record.id)?.notes).toBe('Pending');
  });
});

describe.each([
  { status: 400, code: 'invalid_request', fields: { film: 'too_long' } },
  { status: 500, code: 'internal' },
] as const)('a record rejected with $status', error => {
  async function pushThreeRecords() {
    const phone = await testbed.addPhone({ isConnected: false });
    const rejected = await phone.createRecord();
    const others = [await phone.createRecord(), await phone.createRecord()];
    testbed.server.setFaults([
      { request: `PUT /combinations/${rejected.id}`, error },
    ]);
    await phone.setConnected(true);
    return { phone, rejected, others };
  }

  test('does not block the others', async () => {
    const { others } = await pushThreeRecords();

    expect([...testbed.server.state.combinations.keys()]).toEqual(
      others.map(({ id }) => id),
    );
  });

  test('stays pending with its cause', async () => {
    const { phone, rejected } = await pushThreeRecords();

    expect(phone.listPending()).toMatchObject([
      { operation: { recordId: rejected.id }, rejection: { code: error.code } },
    ]);
  });

  test('is sent again by the next sync', async () => {
    const { phone } = await pushThreeRecords();

    testbed.server.setFaults([]);
    await phone.requestSync();

    expect(phone.listPending()).toEqual([]);
  });
});

test('overlapping syncs push an entry once', async () => {
  const phone = await testbed.addPhone();
  testbed.server.setFaults([{ request: 'PUT', delayMs: 1000 }]);
  await phone.createRecord();

  await phone.requestSync();
  await phone.requestSync();
  await testbed.advanceTime(5000);

  expect(testbed.countRequests('PUT')).toBe(1);
});

test('a response that arrives after the storage was erased is discarded', async () => {
  const phone = await testbed.addPhone();
  testbed.server.setFaults([{ request: PULL, delayMs: 1000 }]);
  seedRecords(1);
  await phone.requestSync();

  await phone.runThunk(deleteAccount({ shouldEraseLocal: true }));
  await testbed.advanceTime(1000);

  expect(phone.getState().personal.combinations).toEqual({});
  expect([...phone.services.storage.values.keys()]).not.toContainEqual(
    expect.stringMatching(/^(combination|sync)/),
  );
});

describe('the cursor', () => {
  test('misses nothing that is written between two pages', async () => {
    seedRecords(250);
    testbed.server.setFaults([{ request: PULL, delayMs: 1000 }]);
    const phone = await testbed.addPhone();

    await testbed.advanceTime(1000);
    seedRecords(5);
    await testbed.advanceTime(5000);

    expect(listRecords(phone.getState().personal.combinations)).toHaveLength(
      255,
    );
  });

  test('misses nothing after the clock of the phone jumps ahead', async () => {
    const phone = await testbed.addPhone();
    phone.services.clock.shiftWallClock(365 * 86_400_000);
    await phone.requestSync();

    seedRecords(1);
    await phone.requestSync();

    expect(listRecords(phone.getState().personal.combinations)).toHaveLength(1);
  });

  test('when refused by a restored server, makes the phone upload what was lost', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    testbed.server.state.combinations.clear();
    testbed.server.state.latestRevision = 0;

    await phone.requestSync();

    expect(testbed.getServerRecord(record.id)).toBeDefined();
  });
});

test('a deletion reaches the other phone as a tombstone without children', async () => {
  const [first, second] = [await testbed.addPhone(), await testbed.addPhone()];
  const record = await first.createRecord();

  await first.editRecord(record, { deleted: true });

  expect(second.getRecord(record.id)).toMatchObject({
    deleted: true,
    steps: [],
    variations: [],
  });
});

describe.each([
  ['edit', { deleted: true }, { notes: 'Kept', deleted: false }],
  ['deletion', { notes: 'Lost' }, { deleted: true }],
])('of an edit and a deletion, the later %s', (_name, earlier, later) => {
  test.each([
    ['first', [1, 0]],
    ['last', [0, 1]],
  ])('wins on both phones when it is uploaded %s', async (_order, indexes) => {
    const phones = [
      await testbed.addPhone(),
      await testbed.addPhone(),
    ] as const;
    const record = await phones[0].createRecord();
    await Promise.all(phones.map(phone => phone.setConnected(false)));
    await phones[0].editRecord(record, earlier);
    await testbed.advanceTime(1000);
    await phones[1].editRecord(record, later);

    for (const index of indexes) {
      await phones[index]?.setConnected(true);
    }

    expect(phones.map(phone => phone.getRecord(record.id))).toMatchObject([
      later,
      later,
    ]);
  });
});
