import { buildRunPlan } from '../../testing/timerBuilders';
import { applyCommand, type TimerCommand, UNDO_WINDOW_MS } from './commands';
import type { RunPlan } from './runPlan';
import { summarizeSession, type TimerSession } from './session';
import { advanceSession, createSession } from './transitions';

/** Starts a run at time 0, and applies each command at its second. */
function runCommands(
  commands: [number, TimerCommand][],
  plan: Partial<RunPlan> = {},
): TimerSession {
  return commands.reduce(
    (session, [second, command]) =>
      applyCommand(session, command, second * 1000),
    createSession('session', buildRunPlan(plan), 0),
  );
}

describe('pause and resume', () => {
  test('a second pause changes nothing', () => {
    const paused = runCommands([[50, 'pause']]);

    expect(applyCommand(paused, 'pause', 70_000)).toBe(paused);
  });

  test('resuming a running timer changes nothing', () => {
    const running = runCommands([]);

    expect(applyCommand(running, 'resume', 70_000)).toBe(running);
  });

  test('a pause moves the end by its length', () => {
    const { progress } = runCommands([
      [50, 'pause'],
      [70, 'resume'],
    ]);

    expect(progress).toMatchObject({ state: 'running', endAtMs: 200_000 });
  });

  test('a paused pour countdown waits for a tap', () => {
    const { progress } = runCommands([[185, 'pause']], {
      betweenSteps: 'pour',
    });

    expect(progress).toMatchObject({ state: 'waiting', stepIndex: 1 });
  });
});

describe('adding and removing time', () => {
  test('+10 s moves the end of the step', () => {
    expect(runCommands([[50, 'addTime']]).progress).toMatchObject({
      endAtMs: 190_000,
    });
  });

  test('−10 s applies to a paused step', () => {
    const { progress } = runCommands([
      [50, 'pause'],
      [60, 'removeTime'],
    ]);

    expect(progress).toMatchObject({ state: 'paused', remainingMs: 120_000 });
  });

  test('−10 s leaves one second of a step that has less than ten left', () => {
    expect(runCommands([[175, 'removeTime']]).progress).toMatchObject({
      stepIndex: 0,
      endAtMs: 176_000,
    });
  });
});

describe('changing step', () => {
  test('Reset restores the planned time after time was added', () => {
    const { progress } = runCommands([
      [10, 'addTime'],
      [20, 'resetStep'],
    ]);

    expect(progress).toMatchObject({ durationMs: 180_000, endAtMs: 200_000 });
  });

  test('Previous in the first step restarts it', () => {
    expect(runCommands([[20, 'previousStep']]).progress).toMatchObject({
      stepIndex: 0,
      endAtMs: 200_000,
    });
  });

  test('Next keeps a paused timer paused', () => {
    const { progress } = runCommands([
      [20, 'pause'],
      [30, 'nextStep'],
    ]);

    expect(progress).toMatchObject({
      state: 'paused',
      stepIndex: 1,
      remainingMs: 30_000,
    });
  });

  test('Next gives the pour countdown of the following step', () => {
    const { progress } = runCommands([[20, 'nextStep']], {
      betweenSteps: 'pour',
    });

    expect(progress).toMatchObject({
      phase: 'pour',
      stepIndex: 1,
      endAtMs: 35_000,
    });
  });

  test('Start now ends the start delay', () => {
    const { progress } = runCommands([[4, 'startStep']], {
      startDelaySeconds: 10,
    });

    expect(progress).toMatchObject({ phase: 'step', endAtMs: 184_000 });
  });

  test('a command applies to the step that is current when it is given', () => {
    expect(runCommands([[181, 'pause']]).progress).toMatchObject({
      stepIndex: 1,
      remainingMs: 29_000,
    });
  });
});

describe('undo', () => {
  test.each(['nextStep', 'previousStep', 'resetStep', 'finish'] as const)(
    'restores the exact end time after %s',
    command => {
      const undone = runCommands([
        [250, command],
        [254, 'undo'],
      ]);

      expect(undone).toEqual(advanceSession(runCommands([]), 254_000));
    },
  );

  test('reverts a double tap with two presses', () => {
    const undone = runCommands([
      [50, 'nextStep'],
      [50.2, 'nextStep'],
      [53, 'undo'],
      [54, 'undo'],
    ]);

    expect(undone).toEqual(runCommands([]));
  });

  test('lands on the following step when the restored one has ended meanwhile', () => {
    const { progress } = runCommands([
      [178, 'resetStep'],
      [183, 'undo'],
    ]);

    expect(progress).toMatchObject({ stepIndex: 1, endAtMs: 210_000 });
  });

  test('has no effect after its window', () => {
    const { progress } = runCommands([
      [50, 'nextStep'],
      [50 + UNDO_WINDOW_MS / 1000, 'undo'],
    ]);

    expect(progress).toMatchObject({ stepIndex: 1 });
  });
});

describe('the times actually run', () => {
  const getActualSeconds = (session: TimerSession) =>
    summarizeSession(advanceSession(session, 10_000_000))?.actualSeconds;

  test('include added time and leave out pauses', () => {
    const session = runCommands([
      [10, 'addTime'],
      [20, 'pause'],
      [90, 'resume'],
    ]);

    expect(getActualSeconds(session)).toEqual([190, 30, 300, 600]);
  });

  test('are 0 for the steps after an early finish', () => {
    expect(getActualSeconds(runCommands([[200, 'finish']]))).toEqual([
      180, 20, 0, 0,
    ]);
  });

  test('start again at a reset', () => {
    expect(getActualSeconds(runCommands([[20, 'resetStep']]))).toEqual([
      180, 30, 300, 600,
    ]);
  });
});
