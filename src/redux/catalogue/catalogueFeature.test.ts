import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import snapshot from '../../assets/catalogue/snapshot.json';
import type { Combination } from '../../domain/combination';
import { UNREACHABLE_NETWORK } from '../../testing/fakes/network';
import { createFakeServices } from '../../testing/fakes/services';
import { startRuntime, TEST_CONFIG } from '../../testing/startRuntime';
import { saveToLibrary } from '../library/libraryThunks';
import {
  selectCombinationById,
  selectLibraryCombinations,
  selectSchemeById,
} from '../library/selectors';
import {
  selectCatalogueCombinations,
  selectCatalogueReference,
  selectCatalogueStatus,
} from '../slices/catalogueSlice';
import { createAppRuntime } from '../store';
import { refreshCatalogue } from './catalogueThunks';
import { selectIsCatalogueOffline } from './selectors';

const [first, second] = snapshot.items as [Combination, Combination];
const corrected = {
  ...first,
  baseSeconds: first.baseSeconds + 60,
  updatedAt: '2027-06-01T00:00:00.000Z',
};
const EMPTY_DELTA = { items: [], deletedIds: [], nextCursor: '1' };

/** Starts a phone whose server has `items` and, after cursor 1, `server.delta`. */
async function startSyncedRuntime(items = [first, second]) {
  const server = {
    delta: EMPTY_DELTA as object,
    isReachable: true,
    rejectsCursor: false,
    cursors: [] as (string | undefined)[],
  };
  async function sendRequest(config: InternalAxiosRequestConfig) {
    if (config.url !== '/catalogue' || !server.isReachable) {
      return UNREACHABLE_NETWORK.sendRequest(config);
    }
    const { since } = config.params;
    const response = { status: 200, statusText: '', headers: {}, config };
    server.cursors.push(since);
    if (since && server.rejectsCursor) {
      throw new AxiosError('Bad request', undefined, config, undefined, {
        ...response,
        status: 400,
        data: { code: 'invalid_cursor', message: 'Unknown cursor' },
      });
    }
    const whole = { ...EMPTY_DELTA, items, reference: snapshot.reference };
    return { ...response, data: since ? server.delta : whole };
  }
  const runtime = await startRuntime(
    createFakeServices({ network: { ...UNREACHABLE_NETWORK, sendRequest } }),
  );

  return {
    ...runtime,
    server,
    async applyDelta(delta: { items?: Combination[]; deletedIds?: string[] }) {
      server.delta = { ...EMPTY_DELTA, nextCursor: '2', ...delta };
      await runtime.store.dispatch(refreshCatalogue());
      await runtime.services.clock.advance(0);
    },
    async relaunchOffline(appVersion = TEST_CONFIG.appVersion) {
      runtime.stop();
      runtime.services.connectivity.setConnected(false);
      const { store, start } = createAppRuntime(runtime.services, {
        ...TEST_CONFIG,
        appVersion,
      });
      await start();
      const stateAtFirstScreen = store.getState();
      await runtime.services.clock.advance(0);
      return { stateAtFirstScreen, state: store.getState() };
    },
  };
}

describe('loading', () => {
  it('has the whole catalogue on a first launch in airplane mode', async () => {
    const { store } = await startRuntime();
    expect(selectCatalogueCombinations(store.getState())).toHaveLength(
      snapshot.items.length,
    );
  });

  it('shows the first screen before the catalogue is loaded', async () => {
    const { store, start } = createAppRuntime(
      createFakeServices(),
      TEST_CONFIG,
    );
    await start();
    expect(store.getState().app.startupStatus).toBe('ready');
    expect(selectCatalogueStatus(store.getState())).toBe('loading');
  });
});

describe('refreshing', () => {
  it('replaces the snapshot with the first sync, which omits since', async () => {
    const { store, server } = await startSyncedRuntime();
    expect(server.cursors).toEqual([undefined]);
    expect(selectCatalogueCombinations(store.getState())).toEqual([
      first,
      second,
    ]);
  });

  it('applies the changes and tombstones of a delta', async () => {
    const { store, applyDelta } = await startSyncedRuntime();
    await applyDelta({ items: [corrected], deletedIds: [second.id] });
    expect(selectCatalogueCombinations(store.getState())).toEqual([corrected]);
  });

  it('refreshes on reconnect', async () => {
    const { services, server } = await startSyncedRuntime();
    services.connectivity.setConnected(false);
    services.connectivity.setConnected(true);
    await services.clock.advance(0);
    expect(server.cursors).toEqual([undefined, '1']);
  });

  it('merges the calls made during a refresh into one more', async () => {
    const { store, server } = await startSyncedRuntime();
    await Promise.all([1, 2, 3].map(() => store.dispatch(refreshCatalogue())));
    expect(server.cursors).toEqual([undefined, '1', '1']);
  });

  it('starts again without a cursor that the server rejects', async () => {
    const { store, server } = await startSyncedRuntime();
    server.rejectsCursor = true;
    await store.dispatch(refreshCatalogue());
    expect(server.cursors).toEqual([undefined, '1', undefined]);
  });

  it('is offline only while the server is unreachable', async () => {
    const { store, server } = await startSyncedRuntime();
    const offlineStates = [];
    for (const isReachable of [false, true]) {
      server.isReachable = isReachable;
      await store.dispatch(refreshCatalogue());
      offlineStates.push(selectIsCatalogueOffline(store.getState()));
    }
    expect(offlineStates).toEqual([true, false]);
  });
});

describe('the cache', () => {
  it('restores every field of the catalogue', async () => {
    const { relaunchOffline } = await startSyncedRuntime(snapshot.items);
    const { state } = await relaunchOffline();
    expect(state.catalogue.cursor).toBe('1');
    expect(selectCatalogueReference(state)).toEqual(snapshot.reference);
    expect(
      snapshot.items.map(({ id }) => selectCombinationById(state, id)),
    ).toEqual(snapshot.items);
  });

  it('stores no value of 500 KB or more', async () => {
    const { services } = await startSyncedRuntime(snapshot.items);
    const sizes = [...services.storage.values.values()].map(
      value => value.length,
    );
    expect(Math.max(...sizes)).toBeLessThan(500_000);
  });

  it('rewrites one chunk and the manifest for one change', async () => {
    const { services, applyDelta } = await startSyncedRuntime();
    await applyDelta({ items: [corrected] });
    expect(Object.keys(services.storage.writes.at(-1) ?? {})).toHaveLength(2);
  });

  it('keeps a delta across a relaunch', async () => {
    const { applyDelta, relaunchOffline } = await startSyncedRuntime();
    await applyDelta({ items: [corrected], deletedIds: [second.id] });
    const { state } = await relaunchOffline();
    expect(selectCatalogueCombinations(state)).toEqual([corrected]);
  });

  it('requests a delta again when it could not be written', async () => {
    const { services, server, applyDelta } = await startSyncedRuntime();
    services.storage.faults.failWrites = true;
    await applyDelta({ items: [corrected] });
    await applyDelta({ items: [corrected] });
    expect(server.cursors).toEqual([undefined, '1', '1']);
  });

  it('falls back to the snapshot, without a notice, when unreadable', async () => {
    const { services, relaunchOffline } = await startSyncedRuntime();
    services.storage.values.set('catalogue/chunk/7', '{"version":1,"da');
    const { state } = await relaunchOffline();
    expect(selectCatalogueCombinations(state)).toHaveLength(
      snapshot.items.length,
    );
    expect(state.app.unreadableKeys).toEqual([]);
  });

  it('keeps corrections and withdrawals across an app update', async () => {
    const { applyDelta, relaunchOffline } = await startSyncedRuntime();
    await applyDelta({ items: [corrected], deletedIds: [second.id] });
    const { state } = await relaunchOffline('1.1.0');
    expect(selectCatalogueCombinations(state)).toEqual([corrected]);
  });

  it('has no cursor after an app update, so the next sync is complete', async () => {
    const { relaunchOffline } = await startSyncedRuntime();
    const { state } = await relaunchOffline('1.1.0');
    expect(state.catalogue.cursor).toBeNull();
  });
});

describe('a saved catalogue record', () => {
  it('is in Library, with its scheme, before the catalogue is loaded', async () => {
    const { store, relaunchOffline } = await startSyncedRuntime();
    await store.dispatch(saveToLibrary(first));
    const { stateAtFirstScreen } = await relaunchOffline();
    expect(selectLibraryCombinations(stateAtFirstScreen)).toEqual([first]);
    expect(
      selectSchemeById(stateAtFirstScreen, first.agitationSchemeId),
    ).toBeDefined();
  });

  it('follows a correction', async () => {
    const { store, applyDelta, relaunchOffline } = await startSyncedRuntime();
    await store.dispatch(saveToLibrary(first));
    await applyDelta({ items: [corrected] });
    const { stateAtFirstScreen } = await relaunchOffline();
    expect(selectLibraryCombinations(stateAtFirstScreen)).toEqual([corrected]);
  });

  it('keeps its correction when the cache is unreadable', async () => {
    const { store, services, applyDelta, relaunchOffline } =
      await startSyncedRuntime();
    await store.dispatch(saveToLibrary(first));
    await applyDelta({ items: [corrected] });
    services.storage.values.delete('catalogue/manifest');
    const { state } = await relaunchOffline();
    expect(selectCombinationById(state, first.id)).toEqual(corrected);
  });

  it('is not rewritten by a launch without corrections', async () => {
    const { store, services, relaunchOffline } = await startSyncedRuntime();
    await store.dispatch(saveToLibrary(first));
    await relaunchOffline();
    expect(
      services.storage.writes.filter(write => `saved/${first.id}` in write),
    ).toHaveLength(1);
  });

  it('stays usable after it is retired', async () => {
    const { store, applyDelta } = await startSyncedRuntime();
    await store.dispatch(saveToLibrary(first));
    await applyDelta({ deletedIds: [first.id] });
    expect(selectCombinationById(store.getState(), first.id)).toEqual(first);
  });
});
