import { findConcentrateShortage } from './minimumConcentrate';

const RODINAL = { developer: 'Rodinal', dilution: '1+100' };
const D_76 = { developer: 'D-76', dilution: '1+1' };

test('finds 3.0 ml of Rodinal under the minimum in 300 ml, and gives 505 ml', () => {
  expect(findConcentrateShortage(RODINAL, 300, 1)).toMatchObject({
    concentrateMl: 3,
    minimumMl: 5,
    requiredVolumeMl: 505,
  });
});

test('accepts the volume that it gave', () => {
  expect(findConcentrateShortage(RODINAL, 505, 1)).toBeNull();
});

test('accepts 500 ml, whose measured amount is the minimum of 5.0 ml', () => {
  expect(findConcentrateShortage(RODINAL, 500, 1)).toBeNull();
});

test('multiplies the minimum by the rolls', () => {
  const xtol = { developer: 'Xtol', dilution: '1+3' };

  expect(findConcentrateShortage(xtol, 580, 2)?.requiredVolumeMl).toBe(800);
});

test("offers Kodak's longer time for D-76 1+1 from 237 ml per roll", () => {
  expect(findConcentrateShortage(D_76, 290, 1)?.alternativePercent).toBe(10);
  expect(
    findConcentrateShortage(D_76, 140, 1)?.alternativePercent,
  ).toBeUndefined();
});

test('knows no minimum for other developers', () => {
  const id11 = { developer: 'ID-11', dilution: '1+3' };

  expect(findConcentrateShortage(id11, 140, 2)).toBeNull();
});
