import type { Combination } from '../combination';
import { isWithinLimit } from '../editing/limits';
import { hasCause } from './deriveTime';
import { getDevelopStep, type PreparedRun, prepareRun } from './prepareRun';

/** An override of a step that the batch extends stands for used chemistry. */
function prepareFreshRun({ input, plan, steps }: PreparedRun): PreparedRun {
  const stepOverrides = plan.settings.stepOverrides.filter(({ stepIndex }) => {
    const step = steps[stepIndex];
    return step && !hasCause(step, 'batch');
  });
  return prepareRun({
    ...input,
    settings: { ...input.settings, stepOverrides },
    batches: [],
  });
}

/**
 * Returns the combination with the times of the setup as its own, ready to be
 * duplicated, or null when they are outside a combination's limits. A batch's
 * extension is left out, since a later run with the batch adds it again.
 */
export function buildAdjustedCombination(
  adjustedRun: PreparedRun,
  continuousSchemeId: string | undefined,
): Combination | null {
  const { combination } = adjustedRun.input;
  const run = prepareFreshRun(adjustedRun);
  const { plan, steps } = run;
  const baseSeconds = getDevelopStep(run).seconds;
  if (
    !isWithinLimit('baseSeconds', baseSeconds) ||
    !isWithinLimit('ei', plan.ei)
  ) {
    return null;
  }
  // The variations hold only for the original base time.
  const isBaseUnchanged =
    baseSeconds === combination.baseSeconds &&
    plan.tempC === combination.baseTempC;
  const rotarySchemeId = plan.settings.adjustments.rotary
    ? continuousSchemeId
    : undefined;
  return {
    ...combination,
    ei: plan.ei,
    baseSeconds,
    baseTempC: plan.tempC,
    agitationSchemeId: rotarySchemeId ?? combination.agitationSchemeId,
    variations: isBaseUnchanged ? combination.variations : [],
    steps: steps.map((step, index) => ({
      ...step,
      id: String(index),
      order: index + 1,
      agitationSchemeId: rotarySchemeId ? undefined : step.agitationSchemeId,
    })),
  };
}
