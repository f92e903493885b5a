import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { applyCommand } from './commands';
import { buildCountedWashSteps } from './countedWash';
import { type Cue, listCues } from './cues';
import type { RunPlan } from './runPlan';
import { createSession } from './transitions';

const NO_EXTRAS = { leadInSeconds: 0, inversionTicks: false };

function listPlanCues(plan: Partial<RunPlan>, options = NO_EXTRAS): Cue[] {
  const fullPlan = buildRunPlan({ steps: [buildRunStep()], ...plan });
  return listCues(createSession('session', fullPlan, 0), options);
}

function listSeconds(cues: Cue[], kind: Cue['kind']): number[] {
  return cues.filter(cue => cue.kind === kind).map(cue => cue.atMs / 1000);
}

test('marks the start and end of every agitation, and the end of the step', () => {
  expect(listPlanCues({}).map(cue => [cue.atMs / 1000, cue.kind])).toEqual([
    [0, 'agitationStart'],
    [30, 'agitationEnd'],
    [60, 'agitationStart'],
    [70, 'agitationEnd'],
    [120, 'agitationStart'],
    [130, 'agitationEnd'],
    [180, 'stepEnd'],
  ]);
});

test('lead-in beeps precede each agitation and the step end', () => {
  const cues = listPlanCues({}, { ...NO_EXTRAS, leadInSeconds: 2 });

  expect(listSeconds(cues, 'leadIn')).toEqual([58, 59, 118, 119, 178, 179]);
});

test('a step end absorbs the first agitation of the next step', () => {
  const cues = listPlanCues({ steps: [buildRunStep(), buildRunStep()] });

  expect(cues.filter(cue => cue.atMs === 180_000)).toMatchObject([
    { kind: 'stepEnd' },
  ]);
});

test('the drain warning precedes the step end', () => {
  expect(
    listSeconds(listPlanCues({ drainWarningSeconds: 10 }), 'drainWarning'),
  ).toEqual([170]);
});

test('a step no longer than the drain warning has none', () => {
  const cues = listPlanCues({
    drainWarningSeconds: 10,
    steps: [buildRunStep({ seconds: 10 })],
  });

  expect(listSeconds(cues, 'drainWarning')).toEqual([]);
});

test('continuous agitation cues once', () => {
  const agitation = {
    initialSeconds: 0,
    intervalSeconds: 0,
    agitateSeconds: 0,
    customEvents: [],
  };
  const cues = listPlanCues({ steps: [buildRunStep({ agitation })] });

  expect(cues.map(cue => cue.kind)).toEqual(['agitationStart', 'stepEnd']);
});

test('a rotary step has no agitation cues', () => {
  const cues = listPlanCues({ steps: [buildRunStep({ isRotary: true })] });

  expect(cues.map(cue => cue.kind)).toEqual(['stepEnd']);
});

test('inversion ticks divide an agitation by its inversion count', () => {
  const cues = listPlanCues(
    { steps: [buildRunStep({ inversionCount: 5 })] },
    { ...NO_EXTRAS, inversionTicks: true },
  );

  expect(listSeconds(cues, 'inversionTick').slice(-4)).toEqual([
    122, 124, 126, 128,
  ]);
});

test('a counted wash sounds each inversion, whatever the preferences', () => {
  const cues = listPlanCues(
    { steps: buildCountedWashSteps(), drainWarningSeconds: 5 },
    { leadInSeconds: 5, inversionTicks: false },
  );

  expect(cues.map(cue => cue.kind)).toEqual([
    'agitationStart',
    ...Array(4).fill('inversionTick'),
    'stepEnd',
  ]);
});

test('the start delay moves every cue', () => {
  expect(
    listSeconds(listPlanCues({ startDelaySeconds: 10 }), 'agitationStart'),
  ).toEqual([10, 70, 130]);
});

test('the end of a pour countdown is cued before a step without agitation', () => {
  const cues = listPlanCues({
    betweenSteps: 'pour',
    steps: [buildRunStep(), buildRunStep({ agitation: null })],
  });

  expect(listSeconds(cues, 'agitationStart')).toContain(195);
});

test('added time keeps the agitations, and brings in one that now fits', () => {
  const plan = buildRunPlan({ steps: [buildRunStep()] });
  const session = applyCommand(
    createSession('session', plan, 0),
    'addTime',
    45_000,
  );

  expect(listSeconds(listCues(session, NO_EXTRAS), 'agitationStart')).toEqual([
    0, 60, 120, 180,
  ]);
});
