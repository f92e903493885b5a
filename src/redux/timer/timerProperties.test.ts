import fc from 'fast-check';
import type { AgitationEvent } from '../../domain/agitationScheme';
import { TIMER_COMMANDS } from '../../domain/timer/commands';
import { getRemainingMs } from '../../domain/timer/session';
import {
  ANDROID_CAPABILITIES,
  IOS_CAPABILITIES,
} from '../../testing/fakes/notifications';
import { createFakeServices } from '../../testing/fakes/services';
import {
  createReferenceTimer,
  type ReferenceCue,
} from '../../testing/referenceTimer';
import { startTimer, type TestTimer } from '../../testing/startTimer';
import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { MIN_LEAD_MS } from './reconcileNotifications';

const PARAMETERS = { seed: 20270110, numRuns: 60 };
const MIN_LEAD_SECONDS = MIN_LEAD_MS / 1000;

const patternArbitrary = fc.record({
  initialSeconds: fc.integer({ min: 0, max: 30 }),
  intervalSeconds: fc.constantFrom(0, 7, 15, 30, 60),
  agitateSeconds: fc.integer({ min: 0, max: 10 }),
  customEvents: fc.oneof(
    { arbitrary: fc.constant<AgitationEvent[]>([]), weight: 3 },
    fc.array(fc.record({ offsetSeconds: fc.nat(150), seconds: fc.nat(20) }), {
      maxLength: 5,
    }),
  ),
});

const stepArbitrary = fc
  .record({
    seconds: fc.integer({ min: 5, max: 200 }),
    agitation: fc.option(patternArbitrary),
  })
  .map(buildRunStep);

const planArbitrary = fc
  .record({
    steps: fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }),
    betweenSteps: fc.constantFrom('continue', 'pour', 'wait'),
    pourSeconds: fc.integer({ min: 5, max: 20 }),
    startDelaySeconds: fc.constantFrom(0, 10),
    drainWarningSeconds: fc.constantFrom(0, 10),
  })
  .map(buildRunPlan);

/** A command, then time that passes with the app open, locked or killed. */
const actionsArbitrary = fc.array(
  fc.record({
    command: fc.constantFrom(
      ...TIMER_COMMANDS.filter(name => name !== 'finish'),
    ),
    seconds: fc.oneof(
      fc.integer({ min: 1, max: 9 }),
      fc.integer({ min: 1, max: 120 }),
    ),
    appState: fc.constantFrom('open', 'open', 'locked', 'killed'),
  }),
  { minLength: 5, maxLength: 25 },
);

interface Observation {
  timer: TestTimer;
  reference: ReturnType<typeof createReferenceTimer>;
  appState: 'open' | 'locked' | 'killed';
  /** The cues that fell due after the command. */
  dueCues: ReferenceCue[];
  fromSecond: number;
  toSecond: number;
}

/** Runs random actions on the timer and the reference, and checks each outcome. */
function checkRandomRuns(
  capabilities: typeof IOS_CAPABILITIES,
  check: (observation: Observation) => void,
) {
  const property = fc.asyncProperty(
    planArbitrary,
    actionsArbitrary,
    async (plan, actions) => {
      const services = createFakeServices({ capabilities });
      const timer = await startTimer({ plan, services });
      const reference = createReferenceTimer(plan);
      let toSecond = 0;
      for (const { command, seconds, appState } of actions) {
        await timer.send(command);
        reference.send(command);
        if (appState === 'killed') {
          await timer.relaunch(seconds);
        } else {
          await timer.setActive(appState === 'open');
          await timer.advance(seconds);
          await timer.setActive(true);
        }
        const fromSecond = toSecond;
        toSecond += seconds;
        check({
          timer,
          reference,
          appState,
          dueCues: reference.advance(seconds),
          fromSecond,
          toSecond,
        });
      }
      timer.kill();
    },
  );
  return fc.assert(property, PARAMETERS);
}

test('the timer never drifts from one that counts every second', () =>
  checkRandomRuns(IOS_CAPABILITIES, ({ timer, reference }) => {
    const { mode, stepIndex, elapsed, length } = reference.getPosition();
    const progress = timer.getSession()?.progress;
    const state = mode === 'step' || mode === 'countdown' ? 'running' : mode;

    expect(progress).toMatchObject(
      mode === 'finished' ? { state } : { state, stepIndex },
    );
    if (progress?.state === 'running' || progress?.state === 'paused') {
      expect(getRemainingMs(progress, timer.services.clock.getNowMs())).toBe(
        (length - elapsed) * 1000,
      );
    }
  }));

test('the open app plays each cue once and on time, and no cue of its absence', () =>
  checkRandomRuns(
    IOS_CAPABILITIES,
    ({ timer, appState, dueCues, fromSecond }) => {
      for (const kind of ['stepEnd', 'agitationStart'] as const) {
        const expected = dueCues.filter(
          cue => cue.kind === kind && appState === 'open',
        );

        expect(
          timer.listPlayed(kind).filter(second => second > fromSecond),
        ).toEqual(expected.map(cue => cue.second));
      }
    },
  ));

test('Android notifies each cue of a locked phone, and none that the app plays', () =>
  checkRandomRuns(
    ANDROID_CAPABILITIES,
    ({ timer, appState, dueCues, fromSecond }) => {
      // A cue nearer than the minimum lead is postponed to it.
      const isSettled = (second: number) =>
        second > fromSecond + MIN_LEAD_SECONDS;
      const expected =
        appState === 'open' ? [] : dueCues.map(cue => cue.second);

      expect(timer.listDelivered().filter(isSettled)).toEqual(
        expected.filter(isSettled),
      );
    },
  ));

describe.each([
  ['iOS', IOS_CAPABILITIES],
  ['Android', ANDROID_CAPABILITIES],
])('on %s', (_platform, capabilities) => {
  const pendingLimit = 8;

  test('the notifications are the future step ends and the earliest agitation starts, up to the limit', () =>
    checkRandomRuns(
      { ...capabilities, pendingLimit },
      ({ timer, reference, toSecond }) => {
        const isSettled = (second: number) =>
          second > toSecond + MIN_LEAD_SECONDS;
        const cues = reference
          .listFutureCues()
          .filter(
            cue => !capabilities.soundsInForeground || isSettled(cue.second),
          );
        const expected = [
          ...cues.filter(cue => cue.kind === 'stepEnd'),
          ...cues.filter(cue => cue.kind === 'agitationStart'),
        ]
          .slice(0, pendingLimit)
          .map(cue => cue.second)
          .sort((a, b) => a - b);

        expect(timer.listPending().filter(isSettled)).toEqual(
          expected.filter(isSettled),
        );
      },
    ));
});
