import { buildCombination } from '../../testing/builders';
import type { Combination } from '../combination';
import { DEFAULT_PREFERENCES } from '../preferences';
import { buildCatalogueRecord } from './catalogueRecord';

const { defaultSteps } = DEFAULT_PREFERENCES;
const PUBLISHED = {
  sourceId: 'datasheet',
  page: '3',
  secondsMax: 840,
  caution: 'Uneven under 5:00',
};
const VARIATION = { id: 'warm', tempC: 24, seconds: 600, computed: false };
const STORED = buildCombination({
  steps: [],
  applicableFormats: ['35mm', '120'],
  variations: [{ ...VARIATION, published: PUBLISHED }],
  publication: {
    ...PUBLISHED,
    byManufacturer: true,
    rotary: true,
    agitationStated: false,
  },
});

function editRecord(changes: Partial<Combination>, citation = '') {
  return buildCatalogueRecord({
    stored: STORED,
    edited: buildCombination({
      id: STORED.id,
      variations: [VARIATION],
      ...changes,
    }),
    attribution: { citation, byManufacturer: true },
    defaultSteps,
  });
}

test('an edit of the notes keeps every published fact', () => {
  expect(editRecord({ notes: 'Fine grain' })).toEqual({
    ...STORED,
    notes: 'Fine grain',
  });
});

test('a record stays on default steps when its time changes', () => {
  expect(editRecord({ baseSeconds: 800 }).steps).toEqual([]);
});

test('a changed step gives the record its own steps', () => {
  const steps = buildCombination().steps.map(step =>
    step.kind === 'fix' ? { ...step, seconds: 420 } : step,
  );

  expect(editRecord({ steps }).steps).toEqual(steps);
});

test('a corrected time keeps its document and loses its range', () => {
  expect(editRecord({ baseSeconds: 900 }).publication).toEqual({
    ...STORED.publication,
    secondsMax: undefined,
  });
});

test('a citation replaces the document of the changed time only', () => {
  const record = editRecord({ baseSeconds: 900 }, 'Club tests');

  expect(record.publication).toMatchObject({
    citation: 'Club tests',
    sourceId: undefined,
    caution: PUBLISHED.caution,
  });
  expect(record.variations[0]?.published).toEqual(PUBLISHED);
});

function editCaution(stored: Combination, caution: string) {
  const attribution = { citation: '', byManufacturer: true };
  const edited = buildCombination({ variations: [VARIATION] });
  return buildCatalogueRecord({
    stored,
    edited,
    attribution,
    caution,
    defaultSteps,
  });
}

test('an emptied caution leaves the record and the variations that repeat it', () => {
  const record = editCaution(STORED, '');

  expect(record.publication?.caution).toBeUndefined();
  expect(record.variations[0]?.published?.caution).toBeUndefined();
});

test('a variation keeps a caution of its own', () => {
  const variations = [
    { ...VARIATION, published: { caution: 'Softens the emulsion' } },
  ];

  const record = editCaution({ ...STORED, variations }, 'Test first');

  expect(record.publication?.caution).toBe('Test first');
  expect(record.variations).toEqual(variations);
});

test('a changed format ends the list of applicable formats', () => {
  expect(editRecord({ format: 'sheet' }).applicableFormats).toBeUndefined();
});

test('a changed scheme counts as stated agitation in a small tank', () => {
  expect(editRecord({ agitationSchemeId: 'other' }).publication).toMatchObject({
    rotary: false,
    agitationStated: true,
  });
});
