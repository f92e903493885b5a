import { z } from 'zod';
import type { ApiSchemas } from '../api/types';
import { createId } from '../ids';

const operationSchema = z.discriminatedUnion('kind', [
  // The payload of these two is the stored record itself.
  z.object({ kind: z.literal('scheme'), recordId: z.string() }),
  z.object({ kind: z.literal('combination'), recordId: z.string() }),
  z.object({
    kind: z.literal('share'),
    recordId: z.string(),
    isShared: z.boolean(),
  }),
  z.object({
    kind: z.literal('rating'),
    recordId: z.string(),
    stars: z.number(),
    /** Names the record in the sync status after its author withdrew it. */
    title: z.string(),
  }),
  z.object({
    kind: z.literal('use'),
    recordId: z.string(),
    sessionId: z.string(),
  }),
]);

const rejectionSchema = z.object({
  code: z.custom<ApiSchemas['ErrorCode']>(code => typeof code === 'string'),
  fields: z.record(z.string(), z.string()).optional(),
});

export const queueEntrySchema = z.object({
  /** Only this account's session uploads the entry. */
  userId: z.string(),
  /** Identifies this change among its retries and its replacements. */
  mutationId: z.string(),
  operation: operationSchema,
  /** Why the server refused the latest attempt. */
  rejection: rejectionSchema.optional(),
});

export type Operation = z.infer<typeof operationSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Entries by `getEntryKey`. */
export type Queue = Record<string, QueueEntry>;

/** Each kind can depend on the kinds before it. */
const PUSH_ORDER: Operation['kind'][] = [
  'scheme',
  'combination',
  'share',
  'rating',
  'use',
];

export function createQueueEntry(
  userId: string,
  operation: Operation,
): QueueEntry {
  return { userId, mutationId: createId(), operation };
}

export function buildQueueKey(
  userId: string,
  kind: Operation['kind'],
  subjectId: string,
): string {
  return `${userId}/${kind}/${subjectId}`;
}

/** A new entry replaces the pending one with the same key. */
export function getEntryKey({ userId, operation }: QueueEntry): string {
  const subjectId =
    operation.kind === 'use' ? operation.sessionId : operation.recordId;
  return buildQueueKey(userId, operation.kind, subjectId);
}

/** False once `entry` is removed, or replaced by a later change. */
export function isQueued(queue: Queue, entry: QueueEntry): boolean {
  return queue[getEntryKey(entry)]?.mutationId === entry.mutationId;
}

/** Returns the entries of `userId` in the order of their upload. */
export function listUserEntries(queue: Queue, userId: string): QueueEntry[] {
  const getRank = (entry: QueueEntry) =>
    PUSH_ORDER.indexOf(entry.operation.kind);
  return Object.values(queue)
    .filter(entry => entry.userId === userId)
    .sort((a, b) => getRank(a) - getRank(b));
}
