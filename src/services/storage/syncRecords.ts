import { z } from 'zod';
import { type QueueEntry, queueEntrySchema } from '../sync/queueEntry';
import type { RecordType } from './recordType';

const checkpointSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** The server's revision up to which this phone has pulled. */
  cursor: z.string().optional(),
  lastSyncedAtMs: z.number().optional(),
});

/** The progress of one account that has signed in on this phone. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const checkpointRecord: RecordType<Checkpoint> = {
  name: 'syncCheckpoint',
  schema: checkpointSchema,
};

export const queueEntryRecord: RecordType<QueueEntry> = {
  name: 'syncQueue',
  schema: queueEntrySchema,
};

/** The server's time minus the phone's, in milliseconds. */
export const clockOffsetRecord: RecordType<number> = {
  name: 'clockOffset',
  schema: z.number(),
};
