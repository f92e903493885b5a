import dayjs from 'dayjs';
import { z } from 'zod';
import { isSameDilution, type Solution } from '../dilution';
import { isDeveloperNamed } from './developerName';
import { findPublishedRule, hasRuleNote } from './publishedRules';
import { computeCapacity, reuseRuleSchema } from './reuseRule';

/** Mixed chemistry that is poured back and used for several runs. */
export const batchSchema = z.object({
  id: z.string(),
  name: z.string(),
  developer: z.string(),
  dilution: z.string(),
  /** A local calendar date. */
  mixedOn: z.iso.date(),
  volumeMl: z.number().positive(),
  developedRollCount: z.int().nonnegative(),
  rule: reuseRuleSchema,
  /** The timer sessions that `developedRollCount` includes. */
  countedSessionIds: z.array(z.string()),
  /** ISO 8601 in UTC. */
  updatedAt: z.string(),
});

export type Batch = z.infer<typeof batchSchema>;

/** A rule holds for one developer at one dilution, however they are spelled. */
export function isBatchUsableFor(batch: Batch, solution: Solution): boolean {
  const publishedRule = findPublishedRule(batch);
  if (publishedRule) {
    return publishedRule === findPublishedRule(solution);
  }
  return (
    isDeveloperNamed(solution.developer, [batch.developer]) &&
    isSameDilution(batch.developer, batch.dilution, solution.dilution)
  );
}

/** Returns whether `rollCount` more rolls stay within the capacity. */
export function hasCapacityFor(batch: Batch, rollCount: number): boolean {
  const capacity = computeCapacity(batch) ?? Infinity;
  return batch.developedRollCount + rollCount <= capacity;
}

/** `mixedOn` has no time of day, so a batch of yesterday may be within 24 hours. */
export function isBatchExpired(batch: Batch, nowMs: number): boolean {
  return (
    hasRuleNote(batch, 'within24Hours') &&
    dayjs(nowMs).diff(batch.mixedOn, 'day') > 1
  );
}

/** Returns `batch` itself when it already includes the session. */
export function countSession(
  batch: Batch,
  sessionId: string,
  rollCount: number,
): Batch {
  return batch.countedSessionIds.includes(sessionId)
    ? batch
    : {
        ...batch,
        developedRollCount: batch.developedRollCount + rollCount,
        countedSessionIds: [...batch.countedSessionIds, sessionId],
      };
}
