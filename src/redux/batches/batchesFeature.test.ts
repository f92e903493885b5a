import {
  extractBatchValues,
  batchInputSchema,
} from '../../domain/chemistry/batchInput';
import { buildBatchEntry } from '../../services/storage/batchRecord';
import { buildStoredValues } from '../../testing/builders';
import { createFakeServices } from '../../testing/fakes/services';
import {
  buildBatch,
  buildSetupEntry,
  CATALOGUE_IDS,
} from '../../testing/setupBuilders';
import { startRuntime } from '../../testing/startRuntime';
import { selectPreparedRun } from '../setup/setupSelectors';
import { restoreSetup } from '../setup/setupThunks';
import { saveRetryRequested } from '../slices/appSlice';
import { selectBatches } from '../slices/batchesSlice';
import { startRun } from '../timer/timerThunks';
import { saveBatchInput } from './batchThunks';

const HOUR_MS = 3_600_000;

type Runtime = Awaited<ReturnType<typeof startRuntime>>;

const batch = buildBatch({ developedRollCount: 3 });
const unchangedInput = batchInputSchema.parse(extractBatchValues(batch));

function getPlan({ store }: Runtime) {
  const run = selectPreparedRun(store.getState());
  if (!run) {
    throw new Error('selectPreparedRun returned null');
  }
  return run.plan;
}

/** Starts a run of two rolls with `batch`. */
async function startBatchRun(): Promise<Runtime> {
  const services = createFakeServices();
  await services.storage.setMany(
    buildStoredValues({
      preferences: { rollCount: 2 },
      entries: [
        buildBatchEntry(batch),
        buildSetupEntry(CATALOGUE_IDS.portraInTetenal, { batch }),
      ],
    }),
  );
  const runtime = await startRuntime(services);
  runtime.store.dispatch(startRun(getPlan(runtime)));
  await services.clock.advance(0);
  return runtime;
}

function restartRuntime(
  { stop, services }: Runtime,
  downtimeMs = 0,
): Promise<Runtime> {
  stop();
  services.clock.advanceSuspended(downtimeMs);
  return startRuntime(services);
}

function getRollCount({ store }: Runtime) {
  return selectBatches(store.getState())[0]?.developedRollCount;
}

test('counts no rolls while the run is in progress', async () => {
  expect(getRollCount(await startBatchRun())).toBe(3);
});

test('counts the rolls of a finished run once, across a relaunch', async () => {
  const runtime = await startBatchRun();

  await runtime.services.clock.advance(HOUR_MS);

  expect(getRollCount(await restartRuntime(runtime))).toBe(5);
});

test('counts a run that finished while the app was closed', async () => {
  const runtime = await startBatchRun();

  expect(getRollCount(await restartRuntime(runtime, HOUR_MS))).toBe(5);
});

test('keeps a corrected count across a relaunch', async () => {
  const runtime = await startBatchRun();
  await runtime.services.clock.advance(HOUR_MS);

  await runtime.store.dispatch(
    saveBatchInput(batch.id, { ...unchangedInput, developedRollCount: 4 }, 5),
  );

  expect(getRollCount(await restartRuntime(runtime))).toBe(4);
});

test('keeps the rolls of a run that finished during an edit', async () => {
  const runtime = await startBatchRun();
  await runtime.services.clock.advance(HOUR_MS);

  await runtime.store.dispatch(saveBatchInput(batch.id, unchangedInput, 3));

  expect(getRollCount(runtime)).toBe(5);
});

test('writes a count on retry after a failed write', async () => {
  const runtime = await startBatchRun();
  const { storage, clock } = runtime.services;
  storage.faults.failWrites = true;
  await clock.advance(HOUR_MS);

  storage.faults.failWrites = false;
  runtime.store.dispatch(saveRetryRequested());
  await clock.advance(0);

  expect(storage.values.get(buildBatchEntry(batch).key)).toContain(
    '"developedRollCount":5',
  );
});

test("repeats a run with the time for the batch's current count", async () => {
  const runtime = await startBatchRun();
  const { combinationId, settings } = getPlan(runtime);
  await runtime.services.clock.advance(HOUR_MS);

  runtime.store.dispatch(restoreSetup(combinationId, settings));

  expect(getPlan(runtime).steps[1]?.seconds).toBe(210);
});
