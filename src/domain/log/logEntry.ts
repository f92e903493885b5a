import { z } from 'zod';
import { STEP_KINDS } from '../combination';
import { runSettingsSchema } from '../setup/runSettings';
import type { FinishedRun } from '../timer/runPlan';

const loggedStepSchema = z.object({
  /** As stored; `translateStepName` displays it. */
  name: z.string(),
  kind: z.enum(STEP_KINDS),
  plannedSeconds: z.number().nonnegative(),
  /** 0 for a skipped step. */
  actualSeconds: z.number().nonnegative(),
});

/** A finished run. It copies its names, so that it outlives its combination. */
export const logEntrySchema = z.object({
  /** The id of the timer session. */
  id: z.string(),
  combinationId: z.string(),
  film: z.string(),
  manufacturer: z.string(),
  ei: z.number(),
  developer: z.string(),
  dilution: z.string(),
  /** The start of the run, ISO 8601 in UTC. */
  date: z.iso.datetime(),
  /** Starts as the temperature of the run; the user can correct it. */
  tempC: z.number(),
  note: z.string(),
  steps: z.array(loggedStepSchema).min(1),
  /** The choices of Timer setup, which no edit of the entry changes. */
  settings: runSettingsSchema,
  /** ISO 8601 in UTC. */
  updatedAt: z.string(),
  /** A deleted entry stays stored, so that its run is not logged again. */
  deleted: z.boolean(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;
type LoggedStep = z.infer<typeof loggedStepSchema>;

export function createLogEntry(
  { sessionId, plan, startedAtMs, finishedAtMs, actualSeconds }: FinishedRun,
  manufacturer: string,
): LogEntry {
  return {
    id: sessionId,
    combinationId: plan.combinationId,
    film: plan.film,
    manufacturer,
    ei: plan.ei,
    developer: plan.developer,
    dilution: plan.dilution,
    date: new Date(startedAtMs).toISOString(),
    tempC: plan.tempC,
    note: '',
    steps: plan.steps.map((step, index) => ({
      name: step.name,
      kind: step.kind,
      plannedSeconds: step.seconds,
      actualSeconds: actualSeconds[index] ?? 0,
    })),
    settings: plan.settings,
    updatedAt: new Date(finishedAtMs).toISOString(),
    deleted: false,
  };
}

export function getDevelopTimes(
  entry: LogEntry,
): Pick<LoggedStep, 'plannedSeconds' | 'actualSeconds'> {
  return (
    entry.steps.find(step => step.kind === 'develop') ?? {
      plannedSeconds: 0,
      actualSeconds: 0,
    }
  );
}
