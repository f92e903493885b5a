import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { buildCountedWashSteps } from './countedWash';
import type { RunPlan } from './runPlan';
import { advanceSession, createSession } from './transitions';

function getProgressAt(seconds: number, plan: Partial<RunPlan> = {}) {
  const session = createSession('session', buildRunPlan(plan), 0);
  return advanceSession(session, seconds * 1000).progress;
}

test('returns the same session while nothing is due', () => {
  const session = createSession('session', buildRunPlan(), 0);

  expect(advanceSession(session, 179_999)).toBe(session);
});

test('a late wake-up lands on the right step without drift', () => {
  expect(getProgressAt(600.7)).toMatchObject({
    stepIndex: 3,
    endAtMs: 1_110_000,
  });
});

test('a run finishes at its own end time, however late that is noticed', () => {
  expect(getProgressAt(90_000)).toEqual({
    state: 'finished',
    finishedAtMs: 1_110_000,
  });
});

test('a clock that was set back never gives a step more than its full time', () => {
  expect(getProgressAt(-3600)).toMatchObject({
    stepIndex: 0,
    endAtMs: -3_420_000,
  });
});

test('a step starts after its pour countdown', () => {
  expect(getProgressAt(195, { betweenSteps: 'pour' })).toMatchObject({
    phase: 'step',
    stepIndex: 1,
    endAtMs: 225_000,
  });
});

test('a wait lasts until the tap', () => {
  expect(getProgressAt(9000, { betweenSteps: 'wait' })).toEqual({
    state: 'waiting',
    stepIndex: 1,
    sinceMs: 180_000,
  });
});

test('a counted wash waits for a tap even when steps continue at once', () => {
  const steps = [buildRunStep(), ...buildCountedWashSteps()];

  expect(getProgressAt(200, { steps })).toMatchObject({
    state: 'waiting',
    stepIndex: 1,
  });
});
