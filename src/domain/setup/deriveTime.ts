import type { PushPullTime } from '../catalogue';
import type { Batch } from '../chemistry/batch';
import { computeExtensionAmount, getBath } from '../chemistry/reuseRule';
import { INPUT_LIMITS } from '../editing/limits';
import type { StepContent } from '../steps';
import { computePushedSeconds } from './adjustments';
import type { DevelopTime } from './developTime';
import type { Adjustments } from './runSettings';

type LineCause =
  | { cause: DevelopTime['origin']; tempC: number }
  | { cause: 'batch'; rollNumber: number; percent?: number }
  | { cause: 'rotary' | 'percent'; percent: number }
  | { cause: 'step' | 'push' | 'override' };

/** One line of a derivation. `seconds` is the time after it. */
export type TimeLine = LineCause & { seconds: number };

export interface Derivation {
  /** The starting time, then each change in the order of its application. */
  lines: TimeLine[];
  seconds: number;
}

/** What changes the times of a run. Each entry is known to apply. */
interface TimeFactors {
  developTime: DevelopTime;
  push?: PushPullTime;
  batch?: Batch;
  adjustments: Pick<Adjustments, 'rotaryReductionPercent' | 'percent'>;
}

function addLine(
  lines: TimeLine[],
  cause: LineCause,
  seconds: number,
): Derivation {
  const rounded = Math.max(INPUT_LIMITS.stepSeconds.min, Math.round(seconds));
  return {
    lines: [...lines, { ...cause, seconds: rounded }],
    seconds: rounded,
  };
}

function addPercent(seconds: number, percent: number): number {
  return (seconds * (100 + percent)) / 100;
}

function applyPush(time: Derivation, push?: PushPullTime): Derivation {
  if (!push) {
    return time;
  }
  const seconds = computePushedSeconds(time.seconds, push);
  return addLine(time.lines, { cause: 'push' }, seconds);
}

function applyBatch(
  time: Derivation,
  step: StepContent,
  batch?: Batch,
): Derivation {
  const extension = batch?.rule.extensions.find(
    ({ bath }) => bath === getBath(step),
  );
  if (!batch || !extension) {
    return time;
  }
  const amount = computeExtensionAmount(batch, extension);
  if (amount === 0) {
    return time;
  }
  const cause = {
    cause: 'batch',
    rollNumber: batch.developedRollCount + 1,
  } as const;
  return extension.unit === 'seconds'
    ? addLine(time.lines, cause, time.seconds + amount)
    : addLine(
        time.lines,
        { ...cause, percent: amount },
        addPercent(time.seconds, amount),
      );
}

function applyPercent(
  time: Derivation,
  cause: 'rotary' | 'percent',
  percent: number,
): Derivation {
  return percent === 0
    ? time
    : addLine(
        time.lines,
        { cause, percent },
        addPercent(time.seconds, percent),
      );
}

function deriveDevelopTime(
  step: StepContent,
  { developTime, push, batch, adjustments }: TimeFactors,
): Derivation {
  const { origin, tempC, seconds } = developTime;
  let time = addLine([], { cause: origin, tempC }, seconds);
  time = applyPush(time, push);
  time = applyBatch(time, step, batch);
  time = applyPercent(time, 'rotary', -adjustments.rotaryReductionPercent);
  return applyPercent(time, 'percent', adjustments.percent);
}

/** Returns the time of one step. `overrideSeconds` replaces the calculation. */
export function deriveTime(
  step: StepContent,
  factors: TimeFactors,
  overrideSeconds?: number,
): Derivation {
  const time =
    step.kind === 'develop'
      ? deriveDevelopTime(step, factors)
      : applyBatch(
          addLine([], { cause: 'step' }, step.seconds),
          step,
          factors.batch,
        );
  return overrideSeconds === undefined
    ? time
    : addLine(time.lines, { cause: 'override' }, overrideSeconds);
}

export function hasCause(
  { lines }: Derivation,
  cause: TimeLine['cause'],
): boolean {
  return lines.some(line => line.cause === cause);
}

/** Returns the time that the step has without its override. */
export function getCalculatedSeconds({ lines, seconds }: Derivation): number {
  return (
    lines.filter(line => line.cause !== 'override').at(-1)?.seconds ?? seconds
  );
}
