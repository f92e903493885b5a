import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { computeAlertReachSeconds } from './notificationWindow';

const TWO_HOUR_STEP = buildRunStep({ seconds: 7200 });

test('an ordinary run is covered to its end', () => {
  expect(computeAlertReachSeconds(buildRunPlan(), 60)).toBeNull();
});

test('the reach ends at the last agitation that fits beside the step ends', () => {
  const plan = buildRunPlan({ steps: [TWO_HOUR_STEP, buildRunStep()] });

  expect(computeAlertReachSeconds(plan, 60)).toBe(58 * 60);
});

test('a long step after a wait has the whole limit to itself', () => {
  const plan = buildRunPlan({
    betweenSteps: 'wait',
    steps: [buildRunStep(), TWO_HOUR_STEP],
  });

  expect(computeAlertReachSeconds(plan, 60)).toBe(180 + 59 * 60);
});
