import { createLogEntry, type LogEntry } from '../domain/log/logEntry';
import type { FinishedRun } from '../domain/timer/runPlan';
import { createId } from '../services/ids';
import { logEntryRecord } from '../services/storage/logRecords';
import { buildEntry, type StorageEntry } from '../services/storage/recordType';
import { buildRunPlan } from './timerBuilders';

/** A run of `buildRunPlan` on 3 January 2027 with 10 s added to the developer. */
export function buildFinishedRun(
  overrides: Partial<FinishedRun> = {},
): FinishedRun {
  return {
    sessionId: createId(),
    plan: buildRunPlan(),
    startedAtMs: Date.UTC(2027, 0, 3, 12),
    finishedAtMs: Date.UTC(2027, 0, 3, 12, 20),
    actualSeconds: [190, 30, 300, 600],
    ...overrides,
  };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return { ...createLogEntry(buildFinishedRun(), 'Ilford'), ...overrides };
}

export function buildStoredLog(entries: LogEntry[]): StorageEntry[] {
  return entries.map(entry => buildEntry(logEntryRecord, entry, entry.id));
}
