import { parseFieldNumber } from './numbers';

test.each(['20,5', '20.5°', '20.5 °C', '20,5c', ' 20.5° c '])(
  'a °C field reads "%s"',
  text => {
    expect(parseFieldNumber(text, { unit: '°C' })).toBe(20.5);
  },
);

test.each(['68 °F', '68f', '20 min', '°C', ''])(
  'a °C field refuses "%s"',
  text => {
    expect(parseFieldNumber(text, { unit: '°C' })).toBeNull();
  },
);

test.each(['1600', '1,600', '1.600', '1 600', '1’600'])(
  'an integer field reads "%s" as thousands',
  text => {
    expect(parseFieldNumber(text, { isInteger: true })).toBe(1600);
  },
);

test('a decimal field reads three digits after the point as a fraction', () => {
  expect(parseFieldNumber('8.125', { unit: 'fl oz' })).toBe(8.125);
});
