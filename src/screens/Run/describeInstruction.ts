import type { TFunction } from 'i18next';
import { formatDuration } from '../../domain/duration';
import type { Instruction } from '../../domain/timer/instruction';
import { type ActiveSession, getStep } from '../../domain/timer/session';
import { listStepAgitations } from '../../domain/timer/stepSchedule';
import { describeDrain, describePour } from '../../i18n/runLabels';

export interface InstructionText {
  headline: string;
  /** What comes before the headline's action. */
  before?: string;
  /** What comes after it. */
  after?: string;
  value?: string;
}

function formatSeconds(seconds: number): string {
  return seconds <= 60 ? String(seconds) : formatDuration(seconds);
}

function describeRunningInstruction(
  t: TFunction,
  { plan, progress }: ActiveSession,
  instruction: Instruction,
): InstructionText {
  const step = getStep(plan, progress.stepIndex);
  const previousStep = plan.steps[progress.stepIndex - 1];
  const nextStep = plan.steps[progress.stepIndex + 1];
  switch (instruction.kind) {
    case 'pour':
    case 'wait':
      return {
        before: previousStep && describeDrain(t, previousStep),
        headline: describePour(t, step),
        value:
          instruction.kind === 'wait'
            ? `+${formatDuration(instruction.overtimeSeconds)}`
            : formatSeconds(instruction.seconds),
      };
    case 'drain':
      return {
        headline: describeDrain(t, step),
        after: nextStep && describePour(t, nextStep),
        value: formatSeconds(instruction.seconds),
      };
    case 'agitate':
      return {
        headline: t('run.dial.agitate'),
        value: formatSeconds(instruction.seconds),
      };
    case 'invert':
      return {
        headline: t('run.dial.invert'),
        value: `${instruction.inversion}/${instruction.inversionCount}`,
      };
    case 'rest':
      return {
        headline: t('run.dial.agitateIn'),
        value: formatDuration(instruction.seconds),
      };
    case 'rotate':
      return { headline: t('run.dial.rotate') };
    case 'stand':
      return {
        headline:
          listStepAgitations(step, step.seconds).length > 0
            ? t('run.dial.noMoreAgitation')
            : t('common.agitation.none'),
      };
  }
}

export function describeInstruction(
  t: TFunction,
  session: ActiveSession,
  instruction: Instruction,
): InstructionText {
  return session.progress.state === 'paused'
    ? { headline: t('run.paused') }
    : describeRunningInstruction(t, session, instruction);
}
