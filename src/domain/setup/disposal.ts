import { findPublishedRule, hasRuleNote } from '../chemistry/publishedRules';
import type { Combination, StepKind } from '../combination';
import { parseDilution } from '../dilution';
import type { RunStep } from '../timer/runPlan';

type Disposal = RunStep['disposal'];

export interface DeveloperUsage {
  combination: Combination;
  hasBatch: boolean;
  isPushed: boolean;
}

const DISPOSAL_BY_KIND: Partial<Record<StepKind, Disposal>> = {
  presoak: 'discard',
  wash: 'discard',
  stop: 'keep',
  fix: 'keep',
  bleach: 'keep',
  stabilize: 'keep',
};

/** Returns what to do with a drained bath, or undefined when it is not known. */
export function getDisposal(
  kind: StepKind,
  { combination, hasBatch, isPushed }: DeveloperUsage,
): Disposal {
  // A second developer has the kind `other` and is treated like the first.
  if (kind !== 'develop' && kind !== 'other') {
    return DISPOSAL_BY_KIND[kind];
  }
  if (isPushed && hasRuleNote(combination, 'discardAfterPush')) {
    return 'discard';
  }
  if (hasBatch) {
    return 'keep';
  }
  const dilution = parseDilution(combination.developer, combination.dilution);
  if (dilution && dilution.waterParts > 0) {
    return kind === 'develop' ? 'discard' : undefined;
  }
  return findPublishedRule(combination) ? 'keep' : undefined;
}
