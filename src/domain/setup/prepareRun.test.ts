import catalogue from '../../assets/catalogue/snapshot.json';
import { buildCombination } from '../../testing/builders';
import {
  cs41,
  DD_X,
  findCatalogueRecord,
  prepareSetup,
  T_MAX,
  tetenal,
} from '../../testing/prepareSetup';
import { buildBatch } from '../../testing/setupBuilders';
import { runPlanSchema } from '../timer/runPlan';
import { getDevelopStep, type PreparedRun } from './prepareRun';

function listSeconds({ plan }: PreparedRun): number[] {
  return plan.steps.map(step => step.seconds);
}

test('runs every catalogue record at its published time', () => {
  const wrongRecords = catalogue.items.filter(record => {
    const run = prepareSetup(record);
    return (
      !runPlanSchema.safeParse(run.plan).success ||
      getDevelopStep(run).seconds !== record.baseSeconds ||
      run.steps.some(step => step.useAgitation && !step.scheme)
    );
  });

  expect(wrongRecords).toEqual([]);
});

test('gives the ninth roll in a litre of Tetenal C-41 3:45 of developer and 10:00 of blix', () => {
  const batch = buildBatch({ developedRollCount: 8 });

  expect(listSeconds(prepareSetup(tetenal, { batch }))).toEqual([
    300, 225, 600, 180, 60,
  ]);
});

test("extends E-6's colour developer", () => {
  const developer = 'Tetenal Colortec E-6';
  const batch = buildBatch({ developer, developedRollCount: 4 });
  const { steps } = prepareSetup(
    findCatalogueRecord(record => record.developer === developer),
    { batch },
  );

  expect(steps.find(step => step.name === 'Colour developer')?.seconds).toBe(
    420,
  );
});

test('reduces 14:00 by 20% to 11:12', () => {
  const run = prepareSetup(buildCombination({ baseSeconds: 840 }), {
    adjustments: { percent: -20 },
  });

  expect(listSeconds(run)).toEqual([672, 30, 300, 600]);
});

test('derives the develop time line by line', () => {
  const run = prepareSetup(buildCombination({ dilution: 'stock' }), {
    tempC: 22,
    batch: buildBatch({ developer: 'ID-11', developedRollCount: 2 }),
    adjustments: { rotary: true, rotaryReductionPercent: 15, percent: 10 },
  });

  expect(getDevelopStep(run).lines).toMatchObject([
    { cause: 'estimate', seconds: 665 },
    { cause: 'batch', seconds: 798 },
    { cause: 'rotary', seconds: 678 },
    { cause: 'percent', seconds: 746 },
  ]);
});

test('replaces the calculation with a typed time', () => {
  const run = prepareSetup(buildCombination(), {
    adjustments: { percent: 10 },
    stepOverrides: [{ stepIndex: 0, stepName: 'Develop', seconds: 600 }],
  });

  expect(getDevelopStep(run).seconds).toBe(600);
});

test('ignores a typed time once another step has its index', () => {
  const run = prepareSetup(buildCombination(), {
    stepOverrides: [{ stepIndex: 0, stepName: 'Pre-soak', seconds: 60 }],
  });

  expect(getDevelopStep(run).seconds).toBe(780);
});

test('ignores the typed time of a moved step whose name is ambiguous', () => {
  const { steps } = buildCombination();
  const fix = steps.filter(({ kind }) => kind === 'fix');
  const run = prepareSetup(buildCombination({ steps: [...steps, ...fix] }), {
    stepOverrides: [{ stepIndex: 1, stepName: 'Fix', seconds: 60 }],
  });

  expect(run.plan.settings.stepOverrides).toEqual([]);
});

test('replaces the agitation cues of a rotary run with a label', () => {
  const { plan } = prepareSetup(buildCombination(), {
    adjustments: { rotary: true },
  });

  expect(plan.steps[0]).toMatchObject({
    isRotary: true,
    agitation: null,
    seconds: 780,
  });
});

test.each([
  [
    'a record published for rotary',
    findCatalogueRecord(record => record.publication?.rotary),
  ],
  [
    'a personal copy of one',
    {
      ...findCatalogueRecord(record => record.publication?.rotary),
      publication: undefined,
    },
  ],
  ['a colour record', cs41],
])('never reduces the time of %s', (_name, record) => {
  const run = prepareSetup(record, {
    adjustments: { rotary: true, rotaryReductionPercent: 15 },
  });

  expect(getDevelopStep(run).seconds).toBe(record.baseSeconds);
});

test("takes a kit's push time for the chosen temperature", () => {
  const run = prepareSetup(cs41, { tempC: 35, adjustments: { pushStops: 1 } });

  expect(getDevelopStep(run).seconds).toBe(450);
  expect(run.plan.ei).toBe(800);
});

test("adds a kit's push difference to the record's time", () => {
  const record = findCatalogueRecord(
    ({ developer, baseSeconds }) =>
      developer === 'Kodak E-6' && baseSeconds === 360,
  );

  expect(
    getDevelopStep(prepareSetup(record, { adjustments: { pushStops: -1 } }))
      .seconds,
  ).toBe(240);
});

test('never pushes a record that is already a push', () => {
  const record = findCatalogueRecord(
    ({ developer, baseSeconds }) =>
      developer === 'Kodak E-6' && baseSeconds === 480,
  );
  const run = prepareSetup(record, { adjustments: { pushStops: 1 } });

  expect(getDevelopStep(run).seconds).toBe(480);
});

test("offers no push that is shorter than the record's own time", () => {
  const { pushPullTimes } = prepareSetup({ ...tetenal, baseSeconds: 240 });

  expect(pushPullTimes.map(time => time.stops)).toEqual([2, 3]);
});

test("moves Cs41's pre-soak and developer to the chosen temperature, but not its blix", () => {
  const { plan } = prepareSetup(cs41, { tempC: 35 });

  expect(plan.steps.slice(0, 3).map(step => step.tempC)).toEqual([35, 35, 24]);
});

test('replaces the final wash with three counted fills', () => {
  const { plan } = prepareSetup(buildCombination(), { countedWash: true });

  expect(plan.steps.slice(3).map(step => step.countedInversions)).toEqual([
    5, 10, 20,
  ]);
});

test("keeps a colour kit's own wash", () => {
  expect(prepareSetup(cs41, { countedWash: true }).plan.steps).toHaveLength(5);
});

test('discards diluted developer and keeps the fixer', () => {
  const { plan } = prepareSetup(buildCombination());

  expect(plan.steps.map(step => step.disposal)).toEqual([
    'discard',
    'keep',
    'keep',
    'discard',
  ]);
});

test('keeps the diluted developer of a batch', () => {
  const run = prepareSetup(buildCombination(DD_X), { batch: buildBatch(DD_X) });

  expect(run.plan.steps[0]?.disposal).toBe('keep');
});

test('discards a batch of T-Max Developer after a push', () => {
  const run = prepareSetup(buildCombination({ ...T_MAX, ei: 1600 }), {
    batch: buildBatch(T_MAX),
  });

  expect(run.plan.steps[0]?.disposal).toBe('discard');
});
