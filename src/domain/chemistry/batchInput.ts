import { z } from 'zod';
import { formatDeveloper } from '../combinationLabels';
import type { Solution } from '../dilution';
import { createTextRule } from '../editing/rules';
import type { Batch } from './batch';
import { EMPTY_RULE, findPublishedRule } from './publishedRules';
import {
  BATHS,
  EXTENSION_UNITS,
  MAX_BATCH_ROLL_COUNT,
  type ReuseRule,
} from './reuseRule';
import { VOLUME_RANGE_ML } from './volume';

export const BATCH_LIMITS = {
  nameLength: 60,
  rollCount: { min: 1, max: MAX_BATCH_ROLL_COUNT },
  increment: { min: 0, max: 3600 },
  incrementCount: 8,
};

/** The input type includes null, the value of an empty or non-numeric field. */
function createRangeRule({ min, max }: { min: number; max: number }) {
  return z.number().nullable().pipe(z.number().min(min).max(max));
}

const rollCountRule = createRangeRule(BATCH_LIMITS.rollCount).refine(
  Number.isInteger,
);

export const incrementRule = createRangeRule(BATCH_LIMITS.increment);

export const ruleInputSchema = z.object({
  volumeMl: createRangeRule(VOLUME_RANGE_ML),
  capacityRolls: rollCountRule.nullable(),
  rollsPerStage: rollCountRule,
  extensions: z.array(
    z.object({
      bath: z.enum(BATHS),
      unit: z.enum(EXTENSION_UNITS),
      increments: z.array(incrementRule).min(1),
    }),
  ),
});

export const batchInputSchema = z.object({
  /** An empty name becomes the developer and its dilution. */
  name: z.string().trim().max(BATCH_LIMITS.nameLength),
  developer: createTextRule('developer'),
  dilution: createTextRule('dilution'),
  mixedOn: z.iso.date(),
  volumeMl: createRangeRule(VOLUME_RANGE_ML),
  developedRollCount: z.int().nonnegative(),
  /** Null while the batch follows its developer's published rule. */
  ownRule: ruleInputSchema.nullable(),
});

export type BatchValues = z.input<typeof batchInputSchema>;
export type BatchInput = z.output<typeof batchInputSchema>;
export type RuleValues = z.input<typeof ruleInputSchema>;

export function getDefaultRule(solution: Solution): ReuseRule {
  return findPublishedRule(solution)?.rule ?? EMPTY_RULE;
}

export function buildNewBatchValues(
  solution: Solution,
  mixedOn: string,
): BatchValues {
  return {
    ...solution,
    name: '',
    mixedOn,
    volumeMl: getDefaultRule(solution).volumeMl,
    developedRollCount: 0,
    ownRule: null,
  };
}

export function extractBatchValues(batch: Batch): BatchValues {
  const { name, developer, dilution, mixedOn, volumeMl, rule } = batch;
  const isDefault =
    JSON.stringify(rule) === JSON.stringify(getDefaultRule(batch));
  return {
    name,
    developer,
    dilution,
    mixedOn,
    volumeMl,
    developedRollCount: batch.developedRollCount,
    ownRule: isDefault ? null : rule,
  };
}

/** Returns the fields of a batch that its form sets. */
export function applyBatchInput({ ownRule, ...input }: BatchInput) {
  return {
    ...input,
    name:
      input.name || formatDeveloper(input).slice(0, BATCH_LIMITS.nameLength),
    rule: ownRule ?? getDefaultRule(input),
  };
}
