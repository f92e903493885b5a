import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { buildCountedWashSteps } from './countedWash';
import { estimateFinishMs, getInstruction } from './instruction';
import type { RunPlan } from './runPlan';
import { type ActiveSession, isActiveSession } from './session';
import { advanceSession, createSession } from './transitions';

function getSessionAt(seconds: number, plan: Partial<RunPlan>): ActiveSession {
  const session = advanceSession(
    createSession('session', buildRunPlan(plan), 0),
    seconds * 1000,
  );
  if (!isActiveSession(session)) {
    throw new RangeError(`The run has finished at ${seconds} s`);
  }
  return session;
}

const LATE_AGITATION = {
  drainWarningSeconds: 10,
  steps: [buildRunStep({ seconds: 185 })],
};

test.each<[string, number, Partial<RunPlan>, object]>([
  ['an agitation counts down', 63, {}, { kind: 'agitate', seconds: 7 }],
  [
    'a rest counts to the next agitation',
    84,
    {},
    { kind: 'rest', seconds: 36 },
  ],
  ['the tank stands after the last agitation', 140, {}, { kind: 'stand' }],
  [
    'the drain warning replaces an earlier agitation',
    202,
    { drainWarningSeconds: 10 },
    { kind: 'drain', seconds: 8 },
  ],
  [
    'a later agitation replaces the drain warning',
    181,
    LATE_AGITATION,
    { kind: 'agitate', seconds: 4 },
  ],
  [
    'a pour counts down',
    187,
    { betweenSteps: 'pour' },
    { kind: 'pour', seconds: 8 },
  ],
  [
    'a wait counts overtime',
    192,
    { betweenSteps: 'wait' },
    { kind: 'wait', overtimeSeconds: 12 },
  ],
  [
    'a counted wash counts inversions',
    6,
    { steps: buildCountedWashSteps() },
    { kind: 'invert', inversion: 3, inversionCount: 5 },
  ],
  [
    'a rotary step has a steady label',
    60,
    { steps: [buildRunStep({ isRotary: true })] },
    { kind: 'rotate' },
  ],
])('%s', (_name, seconds, plan, expected) => {
  expect(
    getInstruction(getSessionAt(seconds, plan), seconds * 1000),
  ).toMatchObject(expected);
});

test.each([3, 100, 195, 1100])(
  'the finish time is the same when it is estimated at %d s',
  seconds => {
    const session = getSessionAt(seconds, {
      betweenSteps: 'pour',
      startDelaySeconds: 10,
    });

    expect(estimateFinishMs(session, seconds * 1000)).toBe(
      (10 + 1110 + 3 * 15) * 1000,
    );
  },
);
