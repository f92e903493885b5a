import snapshot from '../../assets/catalogue/snapshot.json';
import { buildCombination } from '../../testing/builders';
import type { Combination } from '../combination';
import { compareWithPublished } from './publishedComparison';

function compareRecord(overrides: Partial<Combination>) {
  const shared = buildCombination(overrides);
  return compareWithPublished(shared, snapshot.items, snapshot.reference);
}

it('matches names and dilutions in any spelling', () => {
  expect(
    compareRecord({ film: 'hp5 plus', developer: 'id11', dilution: '1:1' }),
  ).toMatchObject({ seconds: 780, differencePercent: 0, isEstimate: false });
});

it('compares at the temperature of the shared record', () => {
  expect(compareRecord({ baseTempC: 22, baseSeconds: 600 })).toMatchObject({
    seconds: 665,
    differencePercent: -10,
    isEstimate: true,
  });
});

it('makes no estimate outside the reliable range', () => {
  expect(compareRecord({ baseTempC: 30 })).toBeUndefined();
});

it('does not compare with another dilution', () => {
  expect(compareRecord({ dilution: '1+7' })).toBeUndefined();
});
