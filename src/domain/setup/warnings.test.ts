import { buildCombination } from '../../testing/builders';
import {
  type Choices,
  cs41,
  DD_X,
  findCatalogueRecord,
  prepareSetup,
  T_MAX,
  tetenal,
} from '../../testing/prepareSetup';
import { buildBatch, CATALOGUE_IDS } from '../../testing/setupBuilders';
import type { Combination } from '../combination';
import { listCautions, listWarnings } from './warnings';

/** Local noon on the day after the default `mixedOn` of `buildBatch`. */
const NOW_MS = new Date(2027, 0, 3, 12).getTime();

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
  ['pushUnavailable', tetenal, { adjustments: { pushStops: -1 } }],
  [
    'batchExpired',
    buildCombination(DD_X),
    { batch: buildBatch({ ...DD_X, mixedOn: '2027-01-01' }) },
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
    findCatalogueRecord(
      record => record.publication?.rotary && record.baseSeconds > 300,
    ),
    { tank: { presetId: 'paterson35', volumeMl: 290 } },
  ],
])('warns of %s', (warning, combination, choices) => {
  expect(listWarnings(prepareSetup(combination, choices), NOW_MS)).toEqual([
    warning,
  ]);
});

test("does not warn of a colour kit's temperature or short time", () => {
  expect(listWarnings(prepareSetup(tetenal), NOW_MS)).toEqual([]);
});

test("keeps the source's caution for an estimate", () => {
  const record = findCatalogueRecord(
    ({ id }) => id === CATALOGUE_IDS.triXInHc110,
  );

  expect(listCautions(prepareSetup(record, { tempC: 20.5 }))).toEqual([
    record.publication?.caution,
  ]);
});
