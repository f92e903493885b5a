import { createLogEntry } from '../../domain/log/logEntry';
import type { FinishedRun } from '../../domain/timer/runPlan';
import {
  latestLogEntryIdRecord,
  logEntryRecord,
} from '../../services/storage/logRecords';
import { buildEntry, buildKey } from '../../services/storage/recordType';
import { selectCombinationById } from '../library/selectors';
import { persistDocument } from '../persistDocument';
import {
  documentSaveFailed,
  documentSaveRecovered,
  saveRetryRequested,
} from '../slices/appSlice';
import {
  logEntriesStored,
  selectLogEntries,
  selectLogEntryById,
} from '../slices/logSlice';
import { runFinished } from '../timer/runEvents';
import type { Feature, FeatureContext } from '../types';
import { runNoteChanged } from './logEvents';
import { loadLog, restoreLatestLogEntry } from './logThunks';

type WaitForAction = (
  predicate: typeof saveRetryRequested.match,
) => Promise<unknown>;

/**
 * Creates the run's entry unless one exists, and sets `note` if it is given.
 * The store changes before the write, so that concurrent calls share one entry.
 */
async function logRun(
  { dispatch, getState, database, services }: FeatureContext,
  { run, note }: { run: FinishedRun; note?: string },
  waitForAction: WaitForAction,
): Promise<void> {
  const id = run.sessionId;
  const key = buildKey(logEntryRecord, id);
  const findEntry = () => selectLogEntryById(getState(), id);

  async function retryUntilSuccess<T>(access: () => Promise<T>): Promise<T> {
    try {
      const result = await access();
      dispatch(documentSaveRecovered(key));
      return result;
    } catch {
      dispatch(documentSaveFailed(key));
      await waitForAction(saveRetryRequested.match);
      return retryUntilSuccess(access);
    }
  }

  const storedEntry =
    findEntry() ??
    (await retryUntilSuccess(() => database.readDocument(logEntryRecord, id)));
  const existingEntry = findEntry() ?? storedEntry;
  if (existingEntry && note === undefined) {
    dispatch(logEntriesStored([existingEntry]));
    return;
  }

  const combination = selectCombinationById(getState(), run.plan.combinationId);
  const entry = {
    ...(existingEntry ?? createLogEntry(run, combination?.manufacturer ?? '')),
    ...(note !== undefined && {
      note,
      updatedAt: new Date(services.clock.getNowMs()).toISOString(),
    }),
  };
  dispatch(logEntriesStored([entry]));
  await retryUntilSuccess(async () => {
    // The entry may have been edited or erased before a retry.
    const currentEntry = findEntry();
    if (currentEntry) {
      await database.write([buildEntry(logEntryRecord, currentEntry, id)]);
    }
  });
}

/** The first screen waits for the latest entry only. */
export const logFeature: Feature = {
  restore: restoreLatestLogEntry,
  start(context) {
    const { dispatch, services, startListening, onStop } = context;
    onStop(services.clock.scheduleTimeout(() => dispatch(loadLog()), 0));
    persistDocument(
      context,
      latestLogEntryIdRecord,
      state => selectLogEntries(state)[0]?.id ?? null,
    );
    startListening({
      actionCreator: runFinished,
      effect: ({ payload }, { condition }) =>
        logRun(context, { run: payload }, condition),
    });
    startListening({
      actionCreator: runNoteChanged,
      effect: ({ payload }, { condition }) =>
        logRun(context, payload, condition),
    });
  },
};
