import { hasCapacityFor, isBatchExpired } from '../chemistry/batch';
import { hasRuleNote } from '../chemistry/publishedRules';
import { canCompensateTemperature, isInReliableRange } from '../temperature';
import { isForContinuousAgitation } from './adjustments';
import { hasCause } from './deriveTime';
import { getDevelopStep, type PreparedRun } from './prepareRun';
import { findTankPreset } from './tanks';

/** A shorter B&W time risks uneven development. */
export const SHORT_TIME_SECONDS = 300;

const WARNING_CONDITIONS = {
  outsideReliableRange: ({ input, plan }) =>
    canCompensateTemperature(input.combination) &&
    !isInReliableRange(plan.tempC),
  shortTime: run =>
    canCompensateTemperature(run.input.combination) &&
    getDevelopStep(run).seconds < SHORT_TIME_SECONDS,
  schemeMissing: ({ steps, plan }) =>
    !plan.settings.adjustments.rotary &&
    steps.some(step => step.useAgitation && !step.scheme),
  // Stand, monobath and two-bath times have no rotary reduction.
  rotaryUnsuitable: run =>
    run.plan.settings.adjustments.rotary &&
    run.input.combination.process === 'bw' &&
    !run.input.combination.temperatureCompensated &&
    !isForContinuousAgitation(
      run.input.combination,
      getDevelopStep(run).scheme,
    ),
  rotaryTimeInInversionTank: ({ input, plan }) =>
    !!input.combination.publication?.rotary &&
    findTankPreset(plan.settings.tank)?.isRotary === false,
  pushUnavailable: ({ input, plan }) =>
    input.settings.adjustments.pushStops !==
    plan.settings.adjustments.pushStops,
  batchUnavailable: ({ input, batch }) =>
    input.settings.batch !== null && !batch,
  batchOverCapacity: ({ batch, plan }) =>
    !!batch && !hasCapacityFor(batch, plan.settings.rollCount),
  batchExpired: ({ batch }, nowMs) => !!batch && isBatchExpired(batch, nowMs),
  batchTooSmall: ({ batch, plan }) =>
    !!batch && batch.volumeMl < (plan.settings.tank?.volumeMl ?? 0),
  batchOverridden: ({ steps }) =>
    steps.some(step => hasCause(step, 'batch') && hasCause(step, 'override')),
  usedBatchPushed: ({ batch, isPushed }) =>
    !!batch &&
    isPushed &&
    batch.developedRollCount > 0 &&
    hasRuleNote(batch, 'notForPush'),
  discardAfterPush: ({ batch, isPushed }) =>
    !!batch && isPushed && hasRuleNote(batch, 'discardAfterPush'),
} satisfies Record<string, (run: PreparedRun, nowMs: number) => boolean>;

export type SetupWarning = keyof typeof WARNING_CONDITIONS;

export function listWarnings(run: PreparedRun, nowMs: number): SetupWarning[] {
  const warnings = Object.keys(WARNING_CONDITIONS) as SetupWarning[];
  return warnings.filter(warning => WARNING_CONDITIONS[warning](run, nowMs));
}

/** An estimate inherits the caution of every time that it may rest on. */
export function listCautions({ input, developTime }: PreparedRun): string[] {
  const { publication, variations } = input.combination;
  const publishedTimes =
    developTime.origin === 'estimate'
      ? variations.map(variation => variation.published)
      : [developTime.published];
  const cautions = [publication, ...publishedTimes].map(time => time?.caution);
  return [...new Set(cautions)].filter(caution => caution !== undefined);
}
