import { createId } from '../../services/ids';
import { buildCombination, buildScheme } from '../../testing/builders';
import type { CatalogueSnapshot } from '../catalogue';
import { DEFAULT_PREFERENCES } from '../preferences';
import { DEFAULT_SCHEME_ID } from './createCombination';
import { duplicateCombination } from './duplicateCombination';

const catalogue = jest.requireActual<CatalogueSnapshot>(
  '../../assets/catalogue/snapshot.json',
);

const OPTIONS = {
  createId,
  defaultSteps: DEFAULT_PREFERENCES.defaultSteps,
  foreignSchemes: [],
};
const PUBLICATION = {
  byManufacturer: true,
  rotary: false,
  agitationStated: true,
  caution: 'Test first',
};

test("the default scheme is the catalogue's Ilford scheme", () => {
  expect(catalogue.reference.schemes).toContainEqual(
    expect.objectContaining({ id: DEFAULT_SCHEME_ID, slug: 'ilford' }),
  );
});

test('every catalogue record can be duplicated with its times unchanged', () => {
  for (const original of catalogue.items) {
    const { combination } = duplicateCombination(original, OPTIONS);

    expect(combination.baseSeconds).toBe(original.baseSeconds);
    expect(combination.variations.map(item => item.seconds).sort()).toEqual(
      original.variations.map(item => item.seconds).sort(),
    );
  }
});

test('a copy shares no id with its original', () => {
  const original = buildCombination({
    variations: [{ id: createId(), tempC: 24, seconds: 540, computed: false }],
  });

  const copyText = JSON.stringify(duplicateCombination(original, OPTIONS));

  for (const { id } of [original, ...original.steps, ...original.variations]) {
    expect(copyText).not.toContain(id);
  }
});

test('a copy is private, unowned and unrated', () => {
  const original = buildCombination({
    source: 'community',
    ownerId: createId(),
    shared: true,
    ratingCount: 3,
  });

  expect(duplicateCombination(original, OPTIONS).combination).toMatchObject({
    source: 'mine',
    ownerId: null,
    shared: false,
    ratingCount: 0,
  });
});

test('a copy of a record without steps has the default steps', () => {
  const original = buildCombination({ steps: [] });

  const { steps } = duplicateCombination(original, OPTIONS).combination;

  expect(steps.map(step => step.seconds)).toEqual([780, 30, 300, 600]);
});

test("a copy references its own copy of another member's scheme", () => {
  const { combination, schemes } = duplicateCombination(buildCombination(), {
    ...OPTIONS,
    foreignSchemes: [buildScheme({ ownerId: createId() })],
  });

  expect(combination.agitationSchemeId).not.toBe(buildScheme().id);
  expect(schemes).toEqual([buildScheme({ id: combination.agitationSchemeId })]);
});

test('the caution and the credit move from the publication to the notes', () => {
  const { combination } = duplicateCombination(
    buildCombination({ publication: PUBLICATION }),
    { ...OPTIONS, credit: 'Source: Ilford' },
  );

  expect(combination.publication).toBeUndefined();
  expect(combination.notes).toBe('Test first\nSource: Ilford');
});

test('a line that would exceed the limit of the notes is left out', () => {
  const notes = 'a'.repeat(485);

  const { combination } = duplicateCombination(
    buildCombination({ notes, publication: PUBLICATION }),
    { ...OPTIONS, credit: 'Source: Ilford' },
  );

  expect(combination.notes).toBe(`${notes}\nTest first`);
});
