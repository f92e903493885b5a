import { z } from 'zod';
import { type LogEntry, logEntrySchema } from '../../domain/log/logEntry';
import type { RecordType } from './recordType';

export const logEntryRecord: RecordType<LogEntry> = {
  name: 'log',
  schema: logEntrySchema,
};

/** Lets a launch read the latest entry without reading the whole log. */
export const latestLogEntryIdRecord: RecordType<string | null> = {
  name: 'latestLogEntryId',
  schema: z.string().nullable(),
};
