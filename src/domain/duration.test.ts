import fc from 'fast-check';
import { formatDuration, parseDuration, parseDurationFields } from './duration';

test.each([
  [0, '0:00'],
  [585, '9:45'],
  [3599, '59:59'],
  [4500, '1:15:00'],
  [108_000, '30:00:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['9:45', 585],
  ['9.75', 585],
  ['9,75', 585],
  [' 13 ', 780],
  ['75:00', 4500],
  ['1:15:00', 4500],
])('parses "%s" as %d seconds', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each(['', 'soon', '9:75', '9:5', '1:75:00', '-3', '1e3', '9'.repeat(400)])(
  'refuses "%s"',
  text => {
    expect(parseDuration(text)).toBeNull();
  },
);

test('parses every formatted duration back', () => {
  fc.assert(
    fc.property(fc.nat(200_000), seconds => {
      expect(parseDuration(formatDuration(seconds))).toBe(seconds);
    }),
    { seed: 1 },
  );
});

test('parses any text to null or to whole, non-negative seconds', () => {
  const anyText = fc.string({
    unit: fc.constantFrom(...'0159:.,- e'),
    maxLength: 30,
  });
  fc.assert(
    fc.property(anyText, text => {
      expect(String(parseDuration(text))).toMatch(/^(null|\d+)$/);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ['9', '45', 585],
  ['', '30', 30],
  ['13', '', 780],
  ['9,5', '', 570],
  ['', '', null],
  ['9', '4x', null],
])('parses the fields "%s" and "%s" as %s', (minutes, seconds, expected) => {
  expect(parseDurationFields({ minutes, seconds })).toBe(expected);
});

test('parses any two fields to null or to whole, non-negative seconds', () => {
  const fieldText = fc.string({
    unit: fc.constantFrom(...'00199:.,- e'),
    maxLength: 30,
  });
  const digits = fc.string({
    unit: fc.constantFrom(...'019'),
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(
      fc.oneof(fieldText, digits),
      fc.oneof(fieldText, digits),
      (minutes, seconds) => {
        expect(String(parseDurationFields({ minutes, seconds }))).toMatch(
          /^(null|\d+)$/,
        );
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
