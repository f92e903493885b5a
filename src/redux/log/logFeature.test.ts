import { buildStoredValues } from '../../testing/builders';
import { flushPromises } from '../../testing/fakes/clock';
import {
  createFakeServices,
  type FakeServices,
} from '../../testing/fakes/services';
import {
  buildFinishedRun,
  buildLogEntry,
  buildStoredLog,
} from '../../testing/logBuilders';
import { startRuntime, TEST_CONFIG } from '../../testing/startRuntime';
import {
  saveRetryRequested,
  selectHasUnsavedChanges,
} from '../slices/appSlice';
import { selectLogEntries } from '../slices/logSlice';
import { createAppRuntime } from '../store';
import { runFinished } from '../timer/runEvents';
import { runNoteChanged } from './logEvents';
import { saveLogEntry } from './logThunks';

const RUN = buildFinishedRun();

async function readLogAfterRelaunch(services: FakeServices) {
  await flushPromises();
  return selectLogEntries((await startRuntime(services)).store.getState());
}

async function createServicesWithLog(
  entries: Parameters<typeof buildStoredLog>[0],
) {
  const services = createFakeServices();
  await services.storage.setMany(
    buildStoredValues({ entries: buildStoredLog(entries) }),
  );
  return services;
}

/** Starts the features, but not the load that follows the first screen. */
async function startBeforeLoad(services: FakeServices) {
  const runtime = createAppRuntime(services, TEST_CONFIG);
  await runtime.start();
  return runtime.store;
}

test('a finished run is stored with the times that it ran', async () => {
  const { store, services } = await startRuntime();
  store.dispatch(runFinished(RUN));

  const [entry] = await readLogAfterRelaunch(services);
  expect(entry).toMatchObject({
    id: RUN.sessionId,
    tempC: 20,
    settings: RUN.plan.settings,
  });
  expect(entry?.steps[0]).toMatchObject({
    plannedSeconds: 180,
    actualSeconds: 190,
  });
});

test.each([
  ['after', [runFinished(RUN), runNoteChanged({ run: RUN, note: 'Dense' })]],
  ['before', [runNoteChanged({ run: RUN, note: 'Dense' }), runFinished(RUN)]],
])(
  'a note that arrives just %s the run joins its one entry',
  async (_order, actions) => {
    const { store, services } = await startRuntime();
    actions.forEach(action => store.dispatch(action));

    expect(await readLogAfterRelaunch(services)).toMatchObject([
      { note: 'Dense' },
    ]);
  },
);

test('a run repeated before the log is loaded keeps its edited entry', async () => {
  const entry = buildLogEntry({ id: RUN.sessionId, tempC: 21 });
  const services = await createServicesWithLog([entry]);
  (await startBeforeLoad(services)).dispatch(runFinished(RUN));

  expect(await readLogAfterRelaunch(services)).toEqual([entry]);
});

test('a deleted entry does not come back when its run is repeated', async () => {
  const { store, services } = await startRuntime();
  await store.dispatch(
    saveLogEntry(buildLogEntry({ id: RUN.sessionId, deleted: true })),
  );
  (await startBeforeLoad(services)).dispatch(runFinished(RUN));

  expect(await readLogAfterRelaunch(services)).toEqual([]);
});

describe.each(['failWrites', 'failReads'] as const)('with %s', fault => {
  async function finishRunWithFault() {
    const runtime = await startRuntime();
    runtime.services.storage.faults[fault] = true;
    runtime.store.dispatch(runFinished(RUN));
    runtime.store.dispatch(runNoteChanged({ run: RUN, note: 'Dense' }));
    await flushPromises();
    return runtime;
  }

  test('the failure is reported', async () => {
    const { store } = await finishRunWithFault();
    expect(selectHasUnsavedChanges(store.getState())).toBe(true);
  });

  test('a retry stores the entry and its note', async () => {
    const { store, services } = await finishRunWithFault();
    services.storage.faults[fault] = false;
    store.dispatch(saveRetryRequested());

    expect(await readLogAfterRelaunch(services)).toMatchObject([
      { note: 'Dense' },
    ]);
    expect(selectHasUnsavedChanges(store.getState())).toBe(false);
  });
});

describe('a log of several chunks', () => {
  const latestEntry = buildLogEntry({ date: '2027-01-09T12:00:00.000Z' });
  const entries = [
    ...Array.from({ length: 120 }, () => buildLogEntry()),
    latestEntry,
  ];

  test('is loaded whole', async () => {
    expect(
      await readLogAfterRelaunch(await createServicesWithLog(entries)),
    ).toHaveLength(121);
  });

  test('delays the first screen by its latest entry only', async () => {
    const { services } = await startRuntime(
      await createServicesWithLog(entries),
    );
    const store = await startBeforeLoad(services);

    expect(selectLogEntries(store.getState())).toEqual([latestEntry]);
  });
});
