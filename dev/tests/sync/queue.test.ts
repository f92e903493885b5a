import { restoreCombination } from '../../../src/redux/editor/combinationThunks';
import {
  countFinishedRun,
  discardEntry,
  rateCombination,
  setCombinationShared,
} from '../../../src/redux/sync/queueThunks';
import {
  selectPendingShare,
  selectPendingStars,
} from '../../../src/redux/sync/syncSelectors';
import { createId } from '../../../src/services/ids';
import { buildScheme } from '../../../src/testing/builders';
import { FIXED_USER, OTHER_USER } from '../../fakeServer/users';
import { buildRecord, createTestbed } from './testbed';

const HOUR_MS = 3_600_000;

let testbed: ReturnType<typeof createTestbed>;

beforeEach(() => {
  testbed = createTestbed();
});

function seedSharedRecord() {
  const record = buildRecord({ ownerId: OTHER_USER.id, shared: true });
  testbed.server.seedData({ combinations: [record] });
  return record;
}

describe('saving a record', () => {
  test('writes only the record and its queue entry, in one batch', async () => {
    const combinations = Array.from({ length: 50 }, () => buildRecord());
    const phone = await testbed.addPhone({ combinations, isConnected: false });
    phone.services.storage.writes.length = 0;

    const { id } = await phone.createRecord();

    expect(phone.services.storage.writes.map(Object.keys)).toEqual([
      [`combination/${id}`, `syncQueue/${FIXED_USER.id}/combination/${id}`],
    ]);
  });

  test('changes neither the records nor the queue when the write fails', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    phone.services.storage.faults.failWrites = true;

    await expect(phone.createRecord()).rejects.toThrow();

    expect(phone.getState().personal.combinations).toEqual({});
    expect(phone.listPending()).toEqual([]);
  });

  test('corrects updatedAt by the clock offset of the last launch', async () => {
    const phone = await testbed.addPhone();
    phone.services.clock.shiftWallClock(-HOUR_MS);
    await phone.requestSync();
    await phone.setConnected(false);
    await phone.restartApp();

    const { id } = await phone.createRecord();

    expect(phone.getRecord(id)?.updatedAt).toBe(
      testbed.server.state.getTimestamp(),
    );
  });

  test('is not backdated by a slow response before it', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ delayMs: 5000, count: 1 }]);
    await phone.requestSync();
    await testbed.advanceTime(5000);

    const { id } = await phone.createRecord();

    expect(phone.getRecord(id)?.updatedAt).toBe(
      testbed.server.state.getTimestamp(),
    );
  });

  test('reaches the server after the clock was set back', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    phone.services.clock.shiftWallClock(-HOUR_MS);

    await phone.editRecord(record, { notes: 'Later' });

    expect(testbed.getServerRecord(record.id)?.notes).toBe('Later');
  });

  test('keeps the server-owned fields when the caller holds a stale copy', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    await phone.runThunk(setCombinationShared(record.id, true));
    await phone.setConnected(false);

    await phone.editRecord(record, { notes: 'Edited' });

    expect(phone.getRecord(record.id)?.shared).toBe(true);
  });

  test('uploads many offline edits as one request', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    const record = await phone.createRecord();
    await phone.editRecord(record, { notes: 'First' });
    await phone.editRecord(record, { notes: 'Second' });

    await phone.setConnected(true);

    expect(testbed.countRequests('PUT')).toBe(1);
  });

  test('uploads a scheme before the combination that was queued earlier', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    const record = await phone.createRecord();
    const scheme = buildScheme();
    await phone.saveRecords({ schemes: [scheme] });
    await phone.editRecord(record, { agitationSchemeId: scheme.id });

    await phone.setConnected(true);

    expect(
      testbed.server.requestLines.filter(line => line.startsWith('PUT')),
    ).toEqual([
      `PUT /agitation-schemes/${scheme.id}`,
      `PUT /combinations/${record.id}`,
    ]);
  });

  test('brings the pattern of a scheme that was deleted before its upload to the other phone', async () => {
    const first = await testbed.addPhone({ isConnected: false });
    const second = await testbed.addPhone();
    const scheme = buildScheme({ intervalSeconds: 45, deleted: true });
    await first.saveRecords({ schemes: [scheme] });

    await first.setConnected(true);

    expect(second.getState().personal.schemes[scheme.id]).toMatchObject({
      intervalSeconds: 45,
      deleted: true,
    });
  });
});

describe('sharing', () => {
  test('is pending while offline', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    const { id } = await phone.createRecord();

    await phone.runThunk(setCombinationShared(id, true));

    expect(selectPendingShare(phone.getState(), id)).toBe(true);
  });

  test('completes after the record itself is uploaded', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    const { id } = await phone.createRecord();
    await phone.runThunk(setCombinationShared(id, true));

    await phone.setConnected(true);

    expect(phone.getRecord(id)?.shared).toBe(true);
  });

  test('is withdrawn although an edit of the record is rejected', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    await phone.runThunk(setCombinationShared(record.id, true));
    testbed.server.setFaults([
      { request: 'PUT', error: { status: 400, code: 'invalid_request' } },
    ]);
    await phone.editRecord(record, { notes: 'Rejected' });

    await phone.runThunk(setCombinationShared(record.id, false));

    expect(phone.getRecord(record.id)).toMatchObject({
      shared: false,
      notes: 'Rejected',
    });
  });

  test('is withdrawn on the other phone too', async () => {
    const [first, second] = [
      await testbed.addPhone(),
      await testbed.addPhone(),
    ];
    const { id } = await first.createRecord();
    await first.runThunk(setCombinationShared(id, true));
    expect(second.getRecord(id)?.shared).toBe(true);

    await first.runThunk(setCombinationShared(id, false));

    expect(second.getRecord(id)?.shared).toBe(false);
  });

  test('returns when a synced deletion is undone', async () => {
    const phone = await testbed.addPhone();
    const record = await phone.createRecord();
    await phone.runThunk(setCombinationShared(record.id, true));
    await phone.editRecord(record, { deleted: true });

    await phone.runThunk(restoreCombination({ ...record, shared: true }));

    expect(testbed.getServerRecord(record.id)).toMatchObject({
      shared: true,
      steps: record.steps,
    });
  });

  test('leaves nothing pending when the record is deleted first', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    const record = await phone.createRecord();
    await phone.runThunk(setCombinationShared(record.id, true));
    await phone.editRecord(record, { deleted: true });

    await phone.setConnected(true);

    expect(phone.listPending()).toEqual([]);
  });
});

describe('rating', () => {
  test('replaces a pending rating of the same record', async () => {
    const record = seedSharedRecord();
    const phone = await testbed.addPhone({ isConnected: false });
    await phone.runThunk(rateCombination(record, 4));
    await phone.runThunk(rateCombination(record, 2));
    expect(selectPendingStars(phone.getState(), record.id)).toBe(2);

    await phone.setConnected(true);

    expect(testbed.getServerRecord(record.id)).toMatchObject({
      ratingAvg: 2,
      ratingCount: 1,
    });
  });

  test('can be discarded after the record was withdrawn', async () => {
    const phone = await testbed.addPhone();
    await phone.runThunk(rateCombination(buildRecord(), 4));
    const entries = phone.listPending();
    expect(entries).toMatchObject([{ rejection: { code: 'not_found' } }]);

    await Promise.all(
      entries.map(entry => phone.runThunk(discardEntry(entry))),
    );

    expect(phone.listPending()).toEqual([]);
  });
});

describe('a finished run', () => {
  test('is counted once although its response is lost', async () => {
    const record = seedSharedRecord();
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', lose: 'response', count: 1 }]);

    await phone.runThunk(countFinishedRun(record.id, createId()));
    await phone.requestSync();

    expect(testbed.countRequests('PUT')).toBe(2);
    expect(testbed.getServerRecord(record.id)?.useCount).toBe(1);
  });

  test('of a withdrawn record is dropped', async () => {
    const phone = await testbed.addPhone();

    await phone.runThunk(countFinishedRun(createId(), createId()));

    expect(phone.getState().sync.queue).toEqual({});
  });
});
