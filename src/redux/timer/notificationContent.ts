import { formatCombinationTitle } from '../../domain/combinationLabels';
import { formatDuration } from '../../domain/duration';
import { clamp } from '../../domain/numbers';
import type { NotifiedCue } from '../../domain/timer/notificationWindow';
import { getGapBefore, type RunPlan } from '../../domain/timer/runPlan';
import { getStep, type TimerSession } from '../../domain/timer/session';
import { listStepAgitations } from '../../domain/timer/stepSchedule';
import { i18n } from '../../i18n';
import { translateStepName } from '../../i18n/labels';
import { describeDrain, describePour } from '../../i18n/runLabels';
import type {
  AlertOptions,
  CountdownNotification,
  ScheduledNotification,
} from '../../services/device/types';

const { t } = i18n;

const MIN_TIMEOUT_MS = 1000;
const MAX_TIMEOUT_MS = { agitationStart: 30_000, stepEnd: 600_000 };

type NotificationText = Pick<ScheduledNotification, 'title' | 'body'>;

function describeAgitationCue(seconds: number): string {
  return seconds < 60
    ? t('run.notification.agitateSeconds', { seconds })
    : t('run.notification.agitateFor', {
        duration: formatDuration(Math.round(seconds)),
      });
}

/** Says how the step at `stepIndex` starts once its bath is poured. */
function describeStepStart(plan: RunPlan, stepIndex: number): string {
  const step = getStep(plan, stepIndex);
  const gap = getGapBefore(plan, stepIndex);
  if (gap?.phase === 'wait') {
    return t('run.notification.tapToStart');
  }
  if (gap) {
    return t('run.notification.startsIn', { seconds: gap.seconds });
  }
  const [event] = listStepAgitations(step, step.seconds);
  return event?.offsetSeconds === 0
    ? describeAgitationCue(event.seconds)
    : t('run.notification.started', { step: translateStepName(t, step.name) });
}

function describeCue(plan: RunPlan, cue: NotifiedCue): NotificationText {
  const step = getStep(plan, cue.stepIndex);
  const stepName = translateStepName(t, step.name);
  const combination = formatCombinationTitle(plan);
  if (cue.kind === 'agitationStart') {
    return cue.agitationSeconds === undefined
      ? {
          title: t('run.notification.started', { step: stepName }),
          body: combination,
        }
      : {
          title: describeAgitationCue(Math.ceil(cue.agitationSeconds)),
          body: `${stepName} · ${combination}`,
        };
  }
  const nextStep = plan.steps[cue.stepIndex + 1];
  if (!nextStep) {
    return { title: t('common.done'), body: combination };
  }
  return {
    title: t('run.notification.stepEnded', { step: stepName }),
    body: [
      describeDrain(t, step),
      describePour(t, nextStep),
      describeStepStart(plan, cue.stepIndex + 1),
    ].join(' · '),
  };
}

/** Reads a cue from the id that `buildCueNotification` gave it. */
export function parseNotificationId(
  id: string,
): Pick<NotifiedCue, 'atMs' | 'kind'> {
  const [atMs, kind] = id.split('/');
  return {
    atMs: Number(atMs),
    kind: kind === 'stepEnd' ? kind : 'agitationStart',
  };
}

/** The id changes with the content, so comparing ids finds what is outdated. */
export function buildCueNotification(
  session: TimerSession,
  cue: NotifiedCue,
  nextCue: NotifiedCue | undefined,
  { sound, vibrate, alertInSilent }: AlertOptions,
): ScheduledNotification {
  const { kind, atMs } = cue;
  // Android mutes a notification that is grouped with an earlier one.
  const gapMs = (nextCue?.atMs ?? Infinity) - atMs;
  return {
    id: [
      atMs,
      kind,
      cue.stepIndex,
      cue.agitationSeconds,
      sound,
      vibrate,
      alertInSilent,
      i18n.language,
      session.id,
    ].join('/'),
    kind,
    atMs,
    ...describeCue(session.plan, cue),
    timeoutMs: clamp(gapMs - 1000, MIN_TIMEOUT_MS, MAX_TIMEOUT_MS[kind]),
    sound,
    vibrate,
    alertInSilent,
  };
}

/** Returns null unless a step or a countdown is running. */
export function buildCountdownNotification({
  plan,
  progress,
}: TimerSession): CountdownNotification | null {
  if (progress.state !== 'running') {
    return null;
  }
  const step = getStep(plan, progress.stepIndex);
  return {
    title:
      progress.phase === 'step'
        ? translateStepName(t, step.name)
        : describePour(t, step),
    body: formatCombinationTitle(plan),
    endAtMs: progress.endAtMs,
  };
}
