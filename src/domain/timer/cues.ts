import type { AgitationEvent } from '../agitationScheme';
import type { Preferences } from '../preferences';
import type { RunPlan, RunStep } from './runPlan';
import {
  getPhaseStartMs,
  getStep,
  type RunningProgress,
  type TimerSession,
} from './session';
import {
  getDrainOffsetSeconds,
  getSecondsPerInversion,
  listStepAgitations,
} from './stepSchedule';
import { getFollowingProgress } from './transitions';

/** Most important first. Of cues that coincide, only the first kind sounds. */
const CUE_PRIORITY = [
  'stepEnd',
  'agitationStart',
  'drainWarning',
  'agitationEnd',
  'leadIn',
  'inversionTick',
] as const;

export interface Cue {
  kind: (typeof CUE_PRIORITY)[number];
  atMs: number;
  stepIndex: number;
  /** Absent on the `agitationStart` that only marks the end of a countdown. */
  agitationSeconds?: number;
}

type CueOptions = Pick<Preferences, 'leadInSeconds' | 'inversionTicks'>;

/** A cue whose time is measured from the start of its phase. */
type PhaseCue = Pick<Cue, 'kind' | 'agitationSeconds'> & {
  offsetSeconds: number;
};

export function compareImportance(a: Cue, b: Cue): number {
  return CUE_PRIORITY.indexOf(a.kind) - CUE_PRIORITY.indexOf(b.kind);
}

function listLeadIns(targetSeconds: number, options: CueOptions): PhaseCue[] {
  return Array.from(
    { length: options.leadInSeconds },
    (_, index): PhaseCue => ({
      kind: 'leadIn',
      offsetSeconds: targetSeconds - index - 1,
    }),
  ).filter(cue => cue.offsetSeconds > 0);
}

/** The start of the agitation itself marks the first inversion. */
function listInversionTicks(step: RunStep, event: AgitationEvent): PhaseCue[] {
  const secondsPerInversion = getSecondsPerInversion(step);
  const inversionCount = Math.round(event.seconds / secondsPerInversion);
  return Array.from({ length: inversionCount - 1 }, (_, index) => ({
    kind: 'inversionTick',
    offsetSeconds: event.offsetSeconds + (index + 1) * secondsPerInversion,
  }));
}

function listStepCues(
  plan: RunPlan,
  step: RunStep,
  stepSeconds: number,
  options: CueOptions,
): PhaseCue[] {
  const isCounted = step.countedInversions !== undefined;
  const cues = listStepAgitations(step, stepSeconds).flatMap(
    (event): PhaseCue[] => [
      ...listLeadIns(event.offsetSeconds, options),
      {
        kind: 'agitationStart',
        offsetSeconds: event.offsetSeconds,
        agitationSeconds: event.seconds,
      },
      ...(isCounted || options.inversionTicks
        ? listInversionTicks(step, event)
        : []),
      {
        kind: 'agitationEnd',
        offsetSeconds: event.offsetSeconds + event.seconds,
      },
    ],
  );
  const drainOffsetSeconds = getDrainOffsetSeconds(plan, step, stepSeconds);
  if (drainOffsetSeconds !== null) {
    cues.push({ kind: 'drainWarning', offsetSeconds: drainOffsetSeconds });
  }
  // Lead-in beeps between the ticks would upset the count.
  if (!isCounted) {
    cues.push(...listLeadIns(stepSeconds, options));
  }
  return [...cues, { kind: 'stepEnd', offsetSeconds: stepSeconds }];
}

function listPhaseCues(
  plan: RunPlan,
  progress: RunningProgress,
  options: CueOptions,
): Cue[] {
  const { phase, stepIndex, durationMs } = progress;
  const seconds = durationMs / 1000;
  const cues: PhaseCue[] =
    phase === 'step'
      ? listStepCues(plan, getStep(plan, stepIndex), seconds, options)
      : [
          ...listLeadIns(seconds, options),
          { kind: 'agitationStart', offsetSeconds: seconds },
        ];
  return cues.map(({ offsetSeconds, ...cue }) => ({
    ...cue,
    stepIndex,
    atMs: getPhaseStartMs(progress) + Math.round(offsetSeconds * 1000),
  }));
}

/**
 * Returns, in time order, the cues from the start of the current phase to the
 * next wait or the end of the run. No two cues have the same time.
 */
export function listCues(session: TimerSession, options: CueOptions): Cue[] {
  const cuesByTime = new Map<number, Cue>();
  let { progress } = session;
  while (progress.state === 'running') {
    for (const cue of listPhaseCues(session.plan, progress, options)) {
      const existingCue = cuesByTime.get(cue.atMs);
      if (!existingCue || compareImportance(cue, existingCue) <= 0) {
        cuesByTime.set(cue.atMs, cue);
      }
    }
    progress = getFollowingProgress(session.plan, progress);
  }
  return [...cuesByTime.values()].sort((a, b) => a.atMs - b.atMs);
}
