import { buildCombination } from '../../testing/builders';
import { DD_X, prepareSetup, tetenal } from '../../testing/prepareSetup';
import { buildBatch } from '../../testing/setupBuilders';
import { buildAdjustedCombination } from './adjustedCombination';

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
