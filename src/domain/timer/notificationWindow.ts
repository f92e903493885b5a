import { applyCommand } from './commands';
import { type Cue, listCues } from './cues';
import type { RunPlan } from './runPlan';
import type { TimerSession } from './session';
import { createSession } from './transitions';

export type NotifiedCue = Cue & { kind: 'stepEnd' | 'agitationStart' };

function isNotified(cue: Cue): cue is NotifiedCue {
  return cue.kind === 'stepEnd' || cue.kind === 'agitationStart';
}

/** Returns the step ends and agitation starts after `nowMs`, in time order. */
export function listNotifiedCues(
  session: TimerSession,
  nowMs: number,
): NotifiedCue[] {
  return listCues(session, { leadInSeconds: 0, inversionTicks: false })
    .filter(isNotified)
    .filter(cue => cue.atMs > nowMs);
}

/** Returns at most `limit` cues: the step ends, then the earliest others. */
export function selectCueWindow(
  cues: NotifiedCue[],
  limit: number,
): NotifiedCue[] {
  return [
    ...cues.filter(cue => cue.kind === 'stepEnd'),
    ...cues.filter(cue => cue.kind !== 'stepEnd'),
  ].slice(0, limit);
}

/**
 * Returns how many seconds into the run `limit` notifications cover every cue,
 * or null when they cover the whole run. Each tap that ends a wait refills them.
 */
export function computeAlertReachSeconds(
  plan: RunPlan,
  limit: number,
): number | null {
  let nowMs = 0;
  let session = createSession('', plan, nowMs);
  while (session.progress.state === 'running') {
    const cues = listNotifiedCues(session, nowMs);
    if (cues.length > limit) {
      const lastCue = selectCueWindow(cues, limit).at(-1);
      return Math.floor((lastCue?.atMs ?? nowMs) / 1000);
    }
    nowMs = Math.max(...cues.map(cue => cue.atMs));
    session = applyCommand(session, 'startStep', nowMs);
  }
  return null;
}
