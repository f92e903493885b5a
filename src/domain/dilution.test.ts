import fc from 'fast-check';
import { computeMixVolumes, isSameDilution, parseDilution } from './dilution';
import { sum } from './numbers';

test.each([
  'B',
  '1+31',
  '1:31',
  'b',
  'Dil. B',
  ' 1 + 31 ',
  'B (1+31)',
  '1:31 (b)',
  '1+31 (one-shot)',
])('mixes 500 ml of HC-110 "%s" from 15.6 ml and 484.4 ml', dilution => {
  expect(computeMixVolumes('HC-110', dilution, 500)).toEqual({
    concentrateMl: [15.6],
    waterMl: 484.4,
  });
});

test('mixes 500 ml of 1+1+100 from 4.9, 4.9 and 490.2 ml', () => {
  expect(computeMixVolumes('Pyrocat-HD', '1+1+100', 500)).toEqual({
    concentrateMl: [4.9, 4.9],
    waterMl: 490.2,
  });
});

test('reads a part with a decimal comma', () => {
  expect(parseDilution('PMK', '1,5+3+100')).toEqual({
    concentrateParts: [1.5, 3],
    waterParts: 100,
  });
});

test.each(['stock', 'Stock', '1+0', 'Stammlösung', 'pur', 'Puro'])(
  'adds no water to "%s"',
  dilution => {
    expect(computeMixVolumes('D-76', dilution, 300)).toEqual({
      concentrateMl: [300],
      waterMl: 0,
    });
  },
);

test.each(['xyz', '', '50', '1+', '+50', '0+50', '1+-5', '1+2+3+4', '1/50'])(
  'gives no amounts for "%s"',
  dilution => {
    expect(computeMixVolumes('Rodinal', dilution, 500)).toBeNull();
  },
);

test.each(['B (1+63)', '1/50 (stock)'])('does not guess at "%s"', dilution => {
  expect(parseDilution('HC-110', dilution)).toBeNull();
});

test('gives a letter no meaning for another developer', () => {
  expect(computeMixVolumes('Ilfotec HC', 'B', 500)).toBeNull();
});

test('recognises HC-110 in another spelling', () => {
  expect(parseDilution('kodak hc110', 'H')?.waterParts).toBe(63);
});

test('treats equal ratios as one dilution', () => {
  expect(isSameDilution('HC-110', 'B', '2:62')).toBe(true);
});

test('gives no amounts, or amounts that add up, for any text', () => {
  const ratioLikeText = fc.string({
    unit: fc.constantFrom(...'0119+:., -b'),
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), ratioLikeText),
      fc.integer({ min: 50, max: 20000 }),
      (text, totalMl) => {
        const volumes = computeMixVolumes('HC-110', text, totalMl);
        const amounts = volumes
          ? [...volumes.concentrateMl, volumes.waterMl]
          : [totalMl];
        expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
        expect(sum(amounts)).toBeCloseTo(totalMl, 0);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('reads back any written ratio', () => {
  const part = fc.integer({ min: 1, max: 999 });
  fc.assert(
    fc.property(
      fc.array(part, { minLength: 1, maxLength: 2 }),
      part,
      fc.constantFrom('+', ':', ' + '),
      (concentrateParts, waterParts, separator) => {
        const text = [...concentrateParts, waterParts].join(separator);
        expect(parseDilution('', text)).toEqual({
          concentrateParts,
          waterParts,
        });
      },
    ),
    { seed: 1 },
  );
});
