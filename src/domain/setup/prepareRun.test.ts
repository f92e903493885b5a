import catalogue from '../../assets/catalogue/snapshot.json';
import { buildCombination, buildScheme } from '../../testing/builders';
import { buildBatch, CATALOGUE_IDS } from '../../testing/setupBuilders';
import type { Batch } from '../chemistry/batch';
import type { Combination } from '../combination';
import { indexById } from '../indexById';
import { DEFAULT_PREFERENCES } from '../preferences';
import { runPlanSchema } from '../timer/runPlan';
import { buildAdjustedCombination } from './adjustedCombination';
import { getDevelopStep, type PreparedRun, prepareRun } from './prepareRun';
import {
  type Adjustments,
  createRunSettings,
  NO_ADJUSTMENTS,
  type RunSettings,
} from './runSettings';
import { listCautions, listWarnings } from './warnings';

const schemesById = indexById([...catalogue.reference.schemes, buildScheme()]);

function findRecord(predicate: (record: Combination) => unknown): Combination {
  const record = catalogue.items.find(predicate);
  if (!record) {
    throw new Error('No catalogue record satisfies predicate');
  }
  return record;
}

const tetenal = findRecord(({ id }) => id === CATALOGUE_IDS.portraInTetenal);
const cs41 = findRecord(({ id }) => id === CATALOGUE_IDS.portraInCs41);

const DD_X = { developer: 'DD-X', dilution: '1+4' };
const T_MAX = { developer: 'T-Max Developer', dilution: '1+4' };

interface Choices extends Partial<Omit<RunSettings, 'adjustments' | 'batch'>> {
  adjustments?: Partial<Adjustments>;
  batch?: Batch;
}

function prepareSetup(
  combination: Combination,
  { adjustments, batch, ...settings }: Choices = {},
): PreparedRun {
  return prepareRun({
    combination,
    settings: {
      ...createRunSettings(combination.baseTempC),
      ...settings,
      batch: batch ?? null,
      adjustments: { ...NO_ADJUSTMENTS, ...adjustments },
    },
    preferences: DEFAULT_PREFERENCES,
    schemesById,
    reference: catalogue.reference,
    batches: batch ? [batch] : [],
  });
}

function listSeconds({ plan }: PreparedRun): number[] {
  return plan.steps.map(step => step.seconds);
}

test('runs every catalogue record at its published time', () => {
  const wrongRecords = catalogue.items.filter(record => {
    const run = prepareSetup(record);
    return (
      !runPlanSchema.safeParse(run.plan).success ||
      getDevelopStep(run).seconds !== record.baseSeconds ||
      listWarnings(run).includes('schemeMissing')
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
    findRecord(record => record.developer === developer),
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
    findRecord(record => record.publication?.rotary),
  ],
  [
    'a personal copy of one',
    {
      ...findRecord(record => record.publication?.rotary),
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
  const record = findRecord(
    ({ developer, baseSeconds }) =>
      developer === 'Kodak E-6' && baseSeconds === 360,
  );

  expect(
    getDevelopStep(prepareSetup(record, { adjustments: { pushStops: -1 } }))
      .seconds,
  ).toBe(240);
});

test('never pushes a record that is already a push', () => {
  const record = findRecord(
    ({ developer, baseSeconds }) =>
      developer === 'Kodak E-6' && baseSeconds === 480,
  );
  const run = prepareSetup(record, { adjustments: { pushStops: 1 } });

  expect(getDevelopStep(run).seconds).toBe(480);
  expect(listWarnings(run)).toEqual(['pushUnavailable']);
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

test.each<[string, Combination, Choices]>([
  ['outsideReliableRange', buildCombination(), { tempC: 26.5 }],
  ['shortTime', buildCombination({ baseSeconds: 299 }), {}],
  ['schemeMissing', buildCombination({ agitationSchemeId: 'absent' }), {}],
  ['batchUnavailable', buildCombination(), { batch: buildBatch() }],
  [
    'batchOverCapacity',
    tetenal,
    { batch: buildBatch({ developedRollCount: 15 }), rollCount: 2 },
  ],
  [
    'batchTooSmall',
    tetenal,
    {
      batch: buildBatch({ volumeMl: 500 }),
      tank: { presetId: null, volumeMl: 580 },
    },
  ],
  [
    'usedBatchPushed',
    cs41,
    {
      batch: buildBatch({ developer: 'Cs41', developedRollCount: 1 }),
      adjustments: { pushStops: 1 },
    },
  ],
  [
    'usedBatchPushed',
    buildCombination({ ...DD_X, ei: 1600 }),
    { batch: buildBatch({ ...DD_X, developedRollCount: 1 }) },
  ],
  [
    'discardAfterPush',
    buildCombination({ ...T_MAX, ei: 1600 }),
    { batch: buildBatch(T_MAX) },
  ],
  [
    'batchOverridden',
    buildCombination(DD_X),
    {
      batch: buildBatch({ ...DD_X, developedRollCount: 1 }),
      stepOverrides: [{ stepIndex: 0, stepName: 'Develop', seconds: 600 }],
    },
  ],
  [
    'rotaryUnsuitable',
    buildCombination({ baseSeconds: 3600, temperatureCompensated: false }),
    { adjustments: { rotary: true } },
  ],
  [
    'rotaryTimeInInversionTank',
    findRecord(
      record => record.publication?.rotary && record.baseSeconds > 300,
    ),
    { tank: { presetId: 'paterson35', volumeMl: 290 } },
  ],
])('warns of %s', (warning, combination, choices) => {
  expect(listWarnings(prepareSetup(combination, choices))).toEqual([warning]);
});

test("does not warn of a colour kit's temperature or short time", () => {
  expect(listWarnings(prepareSetup(tetenal))).toEqual([]);
});

test("keeps the source's caution for an estimate", () => {
  const record = findRecord(({ id }) => id === CATALOGUE_IDS.triXInHc110);

  expect(listCautions(prepareSetup(record, { tempC: 20.5 }))).toEqual([
    record.publication?.caution,
  ]);
});

test("saves a push with its EI, but without the batch's extension", () => {
  const run = prepareSetup(tetenal, {
    batch: buildBatch({ developedRollCount: 8 }),
    adjustments: { pushStops: 1 },
  });

  expect(buildAdjustedCombination(run, undefined)).toMatchObject({
    ei: 800,
    baseSeconds: 225,
  });
});

test('saves no typed time of a step that the batch extends', () => {
  const run = prepareSetup(buildCombination(DD_X), {
    batch: buildBatch({ ...DD_X, developedRollCount: 5 }),
    stepOverrides: [{ stepIndex: 0, stepName: 'Develop', seconds: 1200 }],
  });

  expect(buildAdjustedCombination(run, undefined)?.baseSeconds).toBe(780);
});

test('refuses to save a develop time over two hours', () => {
  const run = prepareSetup(buildCombination({ baseSeconds: 7200 }), {
    adjustments: { percent: 10 },
  });

  expect(buildAdjustedCombination(run, undefined)).toBeNull();
});
