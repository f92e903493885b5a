import type { Combination } from '../../../src/domain/combination';
import { findRecord } from '../../../src/domain/recordTable';
import { savePersonalRecords } from '../../../src/redux/personal/personalThunks';
import type { PersonalRecords } from '../../../src/redux/slices/personalSlice';
import { syncRequested } from '../../../src/redux/sync/syncActions';
import { selectPendingChanges } from '../../../src/redux/sync/syncSelectors';
import type { AppThunk } from '../../../src/redux/types';
import { buildCombination } from '../../../src/testing/builders';
import {
  createFakeClock,
  type FakeClock,
  flushPromises,
} from '../../../src/testing/fakes/clock';
import type { FakeServices } from '../../../src/testing/fakes/services';
import { startRuntime } from '../../../src/testing/startRuntime';
import { DEFAULT_SCHEME_ID } from '../../../src/domain/editing/createCombination';
import { createFakeServer } from '../../fakeServer';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';
import { FIXED_USER } from '../../fakeServer/users';

export type TestPhone = Awaited<ReturnType<typeof startSyncingPhone>>;

/** Longer than any backoff. */
export const RETRY_WINDOW_MS = 60_000;

/** Returns a combination that uses a catalogue scheme. */
export function buildRecord(overrides: Partial<Combination> = {}): Combination {
  return buildCombination({
    agitationSchemeId: DEFAULT_SCHEME_ID,
    ...overrides,
  });
}

/** Each operation resolves after all the work that needs no time to pass. */
async function startSyncingPhone(services: FakeServices) {
  let runtime = await startRuntime(services);
  const getState = () => runtime.store.getState();
  const getRecord = (id: string) =>
    findRecord(getState().personal.combinations, id);

  async function runThunk<Result>(thunk: AppThunk<Promise<Result>>) {
    const result = await runtime.store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  const saveRecords = (records: PersonalRecords) =>
    runThunk(savePersonalRecords(records));

  return {
    services,
    getStore: () => runtime.store,
    getState,
    getRecord,
    listPending: () => selectPendingChanges(getState()),
    runThunk,
    saveRecords,
    async createRecord(overrides: Partial<Combination> = {}) {
      const record = buildRecord(overrides);
      await saveRecords({ combinations: [record] });
      return record;
    },
    editRecord: (record: Combination, changes: Partial<Combination>) =>
      saveRecords({ combinations: [{ ...record, ...changes }] }),
    async requestSync() {
      runtime.store.dispatch(syncRequested());
      await flushPromises();
    },
    async setConnected(isConnected: boolean) {
      services.connectivity.setConnected(isConnected);
      await flushPromises();
    },
    async restartApp() {
      runtime.stop();
      runtime = await startRuntime(services);
    },
  };
}

/** Shares the timeline of `serverClock`, but has a system time of its own. */
function createPhoneClock(serverClock: FakeClock): FakeClock {
  let skewMs = 0;
  return {
    ...serverClock,
    getNowMs: () => serverClock.getNowMs() + skewMs,
    shiftWallClock(offsetMs) {
      skewMs += offsetMs;
    },
  };
}

/** A fake server and its phones, on which time passes together. */
export function createTestbed() {
  const serverClock = createFakeClock();
  const server = createFakeServer({
    getNowMs: serverClock.getNowMs,
    catalogue: [],
  });

  return {
    server,
    serverClock,
    getServerRecord: (id: string) => server.state.combinations.get(id),
    countRequests: (prefix: string) =>
      server.requestLines.filter(line => line.startsWith(prefix)).length,
    /** The phone is signed in as `FIXED_USER` unless `options` has a `user`. */
    async addPhone(options: PhoneOptions = {}) {
      const services = await createPhoneServices(server, {
        user: FIXED_USER,
        ...options,
      });
      Object.assign(services.clock, createPhoneClock(serverClock));
      return startSyncingPhone(services);
    },
    advanceTime: serverClock.advance,
  };
}
