import { createId } from '../../services/ids';
import type { CatalogueSnapshot, Film } from '../catalogue';
import { DEFAULT_PREFERENCES } from '../preferences';
import { chooseFilm, chooseKit, chooseProcess } from './choices';
import { combinationInputSchema } from './combinationInput';
import { fillCombinationDefaults } from './createCombination';

const { reference } = jest.requireActual<CatalogueSnapshot>(
  '../../assets/catalogue/snapshot.json',
);
const { defaultSteps } = DEFAULT_PREFERENCES;
const OPTIONS = { createId, defaultSteps, reference };
const EMPTY = fillCombinationDefaults({}, OPTIONS);
const PORTRA: Film = {
  name: 'Portra 400',
  manufacturer: 'Kodak',
  boxIso: 400,
  process: 'c41',
  aliases: [],
};

test('choosing a film keeps a typed EI', () => {
  expect(
    chooseFilm({ ...EMPTY, ei: 1600 }, PORTRA, OPTIONS).ei,
  ).toBeUndefined();
});

test("choosing another film replaces the previous film's box speed", () => {
  const options = { ...OPTIONS, previousBoxIso: 160 };

  expect(chooseFilm({ ...EMPTY, ei: 160 }, PORTRA, options).ei).toBe(400);
});

test('choosing colour replaces the default temperature and steps', () => {
  expect(chooseProcess(EMPTY, 'c41', OPTIONS)).toMatchObject({
    baseTempC: 38,
    steps: [{ kind: 'develop' }],
  });
});

test('choosing colour keeps an edited temperature and edited steps', () => {
  const values = { ...EMPTY, baseTempC: 30, steps: EMPTY.steps.slice(0, 3) };

  expect(chooseProcess(values, 'c41', OPTIONS)).toEqual({ process: 'c41' });
});

test('every kit completes a form that has a film and an EI', () => {
  const values = { ...EMPTY, film: 'Portra 400', ei: 400 };

  for (const kit of reference.kits) {
    const changes = chooseKit(values, kit, OPTIONS);

    expect(
      combinationInputSchema.safeParse({ ...values, ...changes }).error,
    ).toBeUndefined();
  }
});
