import { buildCombination } from '../../testing/builders';
import {
  combinationInputSchema,
  type CombinationValues,
} from './combinationInput';

const COMPUTED_VARIATION = { id: 'a', tempC: 22, seconds: 665, computed: true };

function listErrors(values: Partial<CombinationValues>): string[] {
  const { error } = combinationInputSchema.safeParse({
    ...buildCombination(),
    ...values,
  });
  return error?.issues.map(issue => issue.message) ?? [];
}

test('counts an emoji as one character', () => {
  expect(listErrors({ film: '📷'.repeat(60) })).toEqual([]);
  expect(listErrors({ film: '📷'.repeat(61) })).toEqual(['film']);
});

test('keeps accents, other scripts, emoji and angle brackets', () => {
  const film = 'Fantôme <ネオパン> Свема 📷';

  expect(combinationInputSchema.parse(buildCombination({ film })).film).toBe(
    film,
  );
});

test.each<[string, Partial<CombinationValues>, string]>([
  ['a blank film', { film: ' \n' }, 'required'],
  ['NUL in the notes', { notes: 'a\0b' }, 'nulCharacter'],
  ['a missing EI', { ei: null }, 'ei'],
  ['a fractional EI', { ei: 400.5 }, 'ei'],
  ['a time over two hours', { baseSeconds: 7201 }, 'baseSeconds'],
  ['a record without a develop step', { steps: [] }, 'oneDevelopStep'],
  [
    'a variation at the base temperature',
    { baseTempC: 22, variations: [COMPUTED_VARIATION] },
    'duplicateTemperature',
  ],
  [
    'a computed variation on a colour record',
    { process: 'c41', variations: [COMPUTED_VARIATION] },
    'notComputable',
  ],
  [
    'a base that makes a computed variation longer than two hours',
    { baseSeconds: 7200, baseTempC: 24, variations: [COMPUTED_VARIATION] },
    'variationSeconds',
  ],
])('refuses %s', (_description, values, expectedError) => {
  expect(listErrors(values)).toEqual([expectedError]);
});
