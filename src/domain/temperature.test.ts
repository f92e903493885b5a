import { buildCombination } from '../testing/builders';
import {
  computeCompensatedSeconds,
  convertFromCelsius,
  convertToCelsius,
  estimateDevelopSeconds,
  isInReliableRange,
  listKnownTimes,
} from './temperature';

describe('computeCompensatedSeconds', () => {
  test.each([
    [22, 665],
    [20, 780],
    [18, 915],
    [24, 565],
  ])('turns 13:00 at 20 °C into the time for %d °C', (tempC, expected) => {
    expect(computeCompensatedSeconds(780, 20, tempC)).toBe(expected);
  });
});

describe('estimateDevelopSeconds', () => {
  const knownTimes = [
    { tempC: 24, seconds: 402 },
    { tempC: 20, seconds: 603 },
  ];

  test.each([19.8, 20, 20.2])('uses a known time unrounded at %d °C', tempC => {
    expect(estimateDevelopSeconds(knownTimes, tempC)).toBe(603);
  });

  test('interpolates the logarithm between two known times', () => {
    expect(estimateDevelopSeconds(knownTimes, 22)).toBe(490);
  });

  test('compensates from the warmest time above the known range', () => {
    expect(estimateDevelopSeconds(knownTimes, 26)).toBe(340);
  });

  test('compensates from the coldest time below the known range', () => {
    expect(estimateDevelopSeconds(knownTimes, 18)).toBe(710);
  });

  test('refuses to estimate without a known time', () => {
    expect(() => estimateDevelopSeconds([], 20)).toThrow(RangeError);
  });
});

test('computed variations are not known times', () => {
  const combination = buildCombination({
    variations: [
      { id: 'computed', tempC: 22, seconds: 665, computed: true },
      { id: 'typed', tempC: 24, seconds: 540, computed: false },
    ],
  });

  expect(listKnownTimes(combination).map(time => time.tempC)).toEqual([20, 24]);
});

test('the reliable range includes 18 and 26 °C', () => {
  expect([17.9, 18, 26, 26.1].map(isInReliableRange)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('every whole and half °F value survives being stored in °C', () => {
  const values = Array.from({ length: 121 }, (_, index) => 50 + index / 2);

  const restored = values.map(value =>
    convertFromCelsius(convertToCelsius(value, 'F'), 'F'),
  );

  expect(restored).toEqual(values);
});
