import { z } from 'zod';
import { sum } from '../numbers';
import type { StepContent } from '../steps';

export const BATHS = ['develop', 'colourDeveloper', 'bleach', 'fix'] as const;
export const EXTENSION_UNITS = ['percent', 'seconds'] as const;

export const MAX_BATCH_ROLL_COUNT = 999;

export type Bath = (typeof BATHS)[number];

const extensionSchema = z.object({
  bath: z.enum(BATHS),
  /** `percent` is of the time in fresh chemistry, so it does not compound. */
  unit: z.enum(EXTENSION_UNITS),
  /** What each stage adds to the previous one. The last value repeats. */
  increments: z.array(z.number().nonnegative()).min(1),
});

/** Roll counts hold for `volumeMl` and scale with the volume of a batch. */
export const reuseRuleSchema = z.object({
  volumeMl: z.number().positive(),
  /** Null when the maker states none. */
  capacityRolls: z.int().positive().nullable(),
  /** The times grow once per this many developed rolls. */
  rollsPerStage: z.int().positive(),
  extensions: z.array(extensionSchema),
});

export type ReuseRule = z.infer<typeof reuseRuleSchema>;
export type Extension = z.infer<typeof extensionSchema>;

/** The chemistry that a rule is applied to. */
export interface RuleUsage {
  rule: ReuseRule;
  volumeMl: number;
  developedRollCount: number;
}

export function getBath(step: StepContent): Bath | undefined {
  // E-6's colour developer has no kind of its own.
  if (step.kind === 'other' && /^colou?r /i.test(step.name)) {
    return 'colourDeveloper';
  }
  return BATHS.find(bath => bath === step.kind);
}

/** Rounded, so that 3785 ml and 3.8 litres both count as one US gallon. */
function computeScalePercent({ rule, volumeMl }: RuleUsage): number {
  return Math.max(1, Math.round((volumeMl * 100) / rule.volumeMl));
}

/** Returns the rolls that the batch can develop, or null without a limit. */
export function computeCapacity(usage: RuleUsage): number | null {
  const { capacityRolls } = usage.rule;
  return capacityRolls === null
    ? null
    : Math.max(
        1,
        Math.floor((capacityRolls * computeScalePercent(usage)) / 100),
      );
}

/** Past the capacity no time is published, so the last stage is kept. */
function computeStage(usage: RuleUsage): number {
  const capacity = computeCapacity(usage) ?? Infinity;
  const rollCount = Math.min(usage.developedRollCount, capacity - 1);
  return Math.floor(
    (rollCount * 100) / (computeScalePercent(usage) * usage.rule.rollsPerStage),
  );
}

/** Returns the total extension for the next roll, in the extension's unit. */
export function computeExtensionAmount(
  usage: RuleUsage,
  { increments }: Extension,
): number {
  const stage = computeStage(usage);
  const repeatCount = Math.max(0, stage - increments.length);
  return (
    sum(increments.slice(0, stage)) + repeatCount * (increments.at(-1) ?? 0)
  );
}

/** Consecutive rolls that share their times. Roll numbers start at 1. */
export interface Stage {
  firstRoll: number;
  lastRoll: number;
}

/** Returns up to `maxCount` stages, among them that of the next roll. */
export function listStages(usage: RuleUsage, maxCount: number): Stage[] {
  if (usage.rule.extensions.length === 0) {
    return [];
  }
  const rollLimit = Math.min(
    computeCapacity(usage) ?? Infinity,
    MAX_BATCH_ROLL_COUNT,
  );
  const stagesByIndex = new Map<number, Stage>();
  for (let roll = 1; roll <= rollLimit; roll += 1) {
    const index = computeStage({ ...usage, developedRollCount: roll - 1 });
    const firstRoll = stagesByIndex.get(index)?.firstRoll ?? roll;
    stagesByIndex.set(index, { firstRoll, lastRoll: roll });
  }
  const stages = [...stagesByIndex.values()];
  const pastCount = stages.filter(
    stage => stage.lastRoll <= usage.developedRollCount,
  ).length;
  const start = Math.max(0, Math.min(pastCount, stages.length - maxCount));
  return stages.slice(start, start + maxCount);
}
