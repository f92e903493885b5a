import { buildCombination, buildScheme } from '../../testing/builders';
import type { Combination } from '../combination';
import { findRecipeChanges } from './recipeChanges';

const combination = buildCombination();

function findChanges(edit: Partial<Combination>, scheme = buildScheme()) {
  return findRecipeChanges(
    { combination, schemes: [buildScheme()] },
    { combination: { ...combination, ...edit }, schemes: [scheme] },
  );
}

it('ignores notes, ratings and the name of a scheme', () => {
  expect(
    findChanges({ notes: 'Dense', ratingCount: 3 }, buildScheme({ name: 'B' })),
  ).toBeUndefined();
});

it('gives the old and new time of a step', () => {
  const steps = combination.steps.map(step =>
    step.kind === 'fix' ? { ...step, seconds: 120 } : step,
  );
  expect(findChanges({ steps })?.times).toEqual([
    { stepName: 'Fix', oldSeconds: 300, newSeconds: 120 },
  ]);
});

it('lists a moved base temperature as a removed and an added time', () => {
  expect(findChanges({ baseTempC: 24 })?.times).toEqual([
    { tempC: 20, oldSeconds: 780 },
    { tempC: 24, newSeconds: 780 },
  ]);
});

it('detects an edited agitation pattern', () => {
  const scheme = buildScheme({ intervalSeconds: 30 });
  expect(findChanges({}, scheme)?.hasMethodChange).toBe(true);
});

it('detects another dilution with the same times', () => {
  expect(findChanges({ dilution: '1+3' })?.hasMaterialChange).toBe(true);
});
