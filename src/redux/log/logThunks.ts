import type { LogEntry } from '../../domain/log/logEntry';
import {
  latestLogEntryIdRecord,
  logEntryRecord,
} from '../../services/storage/logRecords';
import { buildEntry, buildKey } from '../../services/storage/recordType';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import {
  logEntriesStored,
  logLoaded,
  logStatusChanged,
} from '../slices/logSlice';
import type { AppThunk } from '../types';

/** Few enough entries to decode without delaying a cue or a tap. */
const CHUNK_ENTRY_COUNT = 50;

export function restoreLatestLogEntry(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const id = await database.readDocument(latestLogEntryIdRecord);
    const entry = id && (await database.readDocument(logEntryRecord, id));
    if (entry) {
      dispatch(logEntriesStored([entry]));
    }
  };
}

/** Reads the whole log in chunks. A failure sets the status `failed`. */
export function loadLog(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    dispatch(logStatusChanged('loading'));
    try {
      const prefix = buildKey(logEntryRecord, '');
      const ids = (await services.storage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
      const entries: LogEntry[] = [];
      for (let index = 0; index < ids.length; index += CHUNK_ENTRY_COUNT) {
        if (index > 0) {
          await yieldToEventLoop(services.clock);
        }
        const chunkIds = ids.slice(index, index + CHUNK_ENTRY_COUNT);
        entries.push(
          ...(await database.readCollection(logEntryRecord, chunkIds)),
        );
      }
      dispatch(logLoaded(entries));
    } catch {
      dispatch(logStatusChanged('failed'));
    }
  };
}

/**
 * Edits, deletes or undeletes an entry, and sets its `updatedAt`. Rejects,
 * with the state unchanged, when the write fails.
 */
export function saveLogEntry(entry: LogEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    const savedEntry = { ...entry, updatedAt };
    await database.write([buildEntry(logEntryRecord, savedEntry, entry.id)]);
    dispatch(logEntriesStored([savedEntry]));
  };
}
