import { buildAgitationEvents } from '../domain/agitation';
import type { TimerCommand } from '../domain/timer/commands';
import type { RunPlan } from '../domain/timer/runPlan';

const UNDO_SECONDS = 10;

interface Position {
  mode: 'countdown' | 'step' | 'paused' | 'waiting' | 'finished';
  stepIndex: number;
  elapsed: number;
  length: number;
}

export interface ReferenceCue {
  kind: 'stepEnd' | 'agitationStart';
  second: number;
}

/**
 * A second, independent timer for the property tests. It knows no end times: it
 * counts whole seconds one by one.
 */
export function createReferenceTimer(plan: RunPlan) {
  function beginStep(stepIndex: number, mode: Position['mode']): Position {
    const length = plan.steps[stepIndex]?.seconds;
    return length === undefined
      ? { mode: 'finished', stepIndex, elapsed: 0, length: 0 }
      : { mode, stepIndex, elapsed: 0, length };
  }

  function approachStep(stepIndex: number): Position {
    const step = beginStep(stepIndex, 'step');
    if (step.mode === 'finished' || plan.betweenSteps === 'continue') {
      return step;
    }
    return plan.betweenSteps === 'pour'
      ? { ...step, mode: 'countdown', length: plan.pourSeconds }
      : { ...step, mode: 'waiting' };
  }

  function isAgitationStart({ mode, stepIndex, elapsed, length }: Position) {
    const pattern = plan.steps[stepIndex]?.agitation;
    const events =
      mode === 'step' && pattern ? buildAgitationEvents(pattern, length) : [];
    return events.some(event => event.offsetSeconds === elapsed);
  }

  function countSecond(
    from: Position,
  ): [Position, ReferenceCue['kind'] | null] {
    if (from.mode !== 'step' && from.mode !== 'countdown') {
      return [from, null];
    }
    const to = { ...from, elapsed: from.elapsed + 1 };
    if (to.elapsed < to.length) {
      return [to, isAgitationStart(to) ? 'agitationStart' : null];
    }
    return from.mode === 'step'
      ? [approachStep(from.stepIndex + 1), 'stepEnd']
      : [beginStep(from.stepIndex, 'step'), 'agitationStart'];
  }

  let second = 0;
  let position: Position =
    plan.startDelaySeconds > 0
      ? {
          mode: 'countdown',
          stepIndex: 0,
          elapsed: 0,
          length: plan.startDelaySeconds,
        }
      : beginStep(0, 'step');
  /** Where the timer would be without each undoable command. */
  let alternatives: Position[] = [];
  let undoSecond = 0;

  function applyCommand(command: Exclude<TimerCommand, 'undo'>): Position {
    const { mode, stepIndex, elapsed, length } = position;
    const isInStep = mode === 'step' || mode === 'paused';
    const stepMode = mode === 'paused' ? 'paused' : 'step';
    switch (command) {
      case 'pause':
        return { ...position, mode: isInStep ? 'paused' : 'waiting' };
      case 'resume':
        return mode === 'paused' ? { ...position, mode: 'step' } : position;
      case 'startStep':
        return isInStep ? position : beginStep(stepIndex, 'step');
      case 'addTime':
        return { ...position, length: length + 10 };
      case 'removeTime':
        return { ...position, length: Math.max(length - 10, elapsed + 1) };
      case 'previousStep':
        return beginStep(Math.max(stepIndex - 1, 0), stepMode);
      case 'nextStep':
        return mode === 'paused'
          ? beginStep(stepIndex + 1, 'paused')
          : approachStep(stepIndex + 1);
      case 'resetStep':
        return beginStep(stepIndex, stepMode);
      case 'finish':
        return beginStep(plan.steps.length, 'step');
    }
  }

  return {
    getPosition: () => position,
    send(command: TimerCommand): void {
      if (command === 'undo') {
        position = alternatives.pop() ?? position;
        undoSecond = second;
      } else if (position.mode !== 'finished') {
        if (
          ['previousStep', 'nextStep', 'resetStep', 'finish'].includes(command)
        ) {
          alternatives.push(position);
          undoSecond = second;
        }
        position = applyCommand(command);
      }
    },
    /** Returns the cues that fall due. */
    advance(seconds: number): ReferenceCue[] {
      const cues: ReferenceCue[] = [];
      for (let count = 0; count < seconds; count += 1) {
        const [next, kind] = countSecond(position);
        second += 1;
        position = next;
        alternatives =
          second - undoSecond < UNDO_SECONDS
            ? alternatives.map(alternative => countSecond(alternative)[0])
            : [];
        cues.push(...(kind ? [{ kind, second }] : []));
      }
      return cues;
    },
    listFutureCues(): ReferenceCue[] {
      const cues: ReferenceCue[] = [];
      let future = position;
      for (
        let at = second + 1;
        future.mode === 'step' || future.mode === 'countdown';
        at += 1
      ) {
        const [next, kind] = countSecond(future);
        future = next;
        cues.push(...(kind ? [{ kind, second: at }] : []));
      }
      return cues;
    },
  };
}
