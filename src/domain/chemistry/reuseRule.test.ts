import catalogue from '../../assets/catalogue/snapshot.json';
import { buildBatch } from '../../testing/setupBuilders';
import { isBatchUsableFor } from './batch';
import { PUBLISHED_RULES } from './publishedRules';
import {
  computeCapacity,
  computeExtensionAmount,
  listStages,
} from './reuseRule';

test.each([
  // developer, millilitres, rolls developed, extension of each bath
  ['ID-11', 1000, 0, [0]],
  ['ID-11', 1000, 3, [30]],
  ['ID-11', 2000, 3, [10]],
  ['D-76', 3800, 3, [0]],
  ['D-76', 3800, 4, [15]],
  ['D-76', 3785, 15, [45]],
  ['XTOL', 1000, 5, [15]],
  ['XTOL', 1000, 10, [32.25]],
  ['Acufine', 946, 3, [0]],
  ['Acufine', 946, 5, [4]],
  ['CineStill Cs41', 1000, 3, [6]],
  ['CineStill Cs41', 500, 3, [12]],
  ['Tetenal Colortec C-41', 1000, 12, [45, 660]],
  ['Tetenal Colortec C-41', 500, 2, [15, 120]],
  ['Tetenal Colortec E-6', 1000, 8, [30, 120, 120]],
  ['Bellini E-6', 1000, 6, [30, 30]],
])(
  'extends %s, %d ml, after %d rolls by %j',
  (developer, volumeMl, developedRollCount, expected) => {
    const batch = buildBatch({ developer, volumeMl, developedRollCount });

    expect(
      batch.rule.extensions.map(extension =>
        computeExtensionAmount(batch, extension),
      ),
    ).toEqual(expected);
  },
);

test('keeps the last published times past the capacity', () => {
  const batch = buildBatch({ developedRollCount: 40 });

  expect(
    batch.rule.extensions.map(extension =>
      computeExtensionAmount(batch, extension),
    ),
  ).toEqual([45, 660]);
});

test('scales the capacity to the volume', () => {
  expect(computeCapacity(buildBatch({ volumeMl: 500 }))).toBe(8);
});

test('lists the stages from that of the next roll', () => {
  expect(listStages(buildBatch({ developedRollCount: 5 }), 2)).toEqual([
    { firstRoll: 5, lastRoll: 8 },
    { firstRoll: 9, lastRoll: 12 },
  ]);
});

test('matches a batch to another spelling of its developer', () => {
  const batch = buildBatch({ developer: 'ID-11' });

  expect(
    isBatchUsableFor(batch, { developer: 'Ilford id11', dilution: '1+0' }),
  ).toBe(true);
});

test('does not match a batch of stock to a dilution', () => {
  const batch = buildBatch({ developer: 'ID-11' });

  expect(isBatchUsableFor(batch, { developer: 'ID-11', dilution: '1+1' })).toBe(
    false,
  );
});

test('names a developer and a source of the catalogue in every published rule', () => {
  const { developers, sources } = catalogue.reference;
  const unknownRules = PUBLISHED_RULES.filter(
    ({ names, sourceId }) =>
      !developers.some(({ name }) => name === names[0]) ||
      !sources.some(({ id }) => id === sourceId),
  );

  expect(unknownRules).toEqual([]);
});
