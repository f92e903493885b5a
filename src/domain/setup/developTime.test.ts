import { buildCombination } from '../../testing/builders';
import { findAdjacentTemperature, resolveDevelopTime } from './developTime';

const variation = { id: 'warm', tempC: 24, seconds: 500, computed: false };
const compensated = buildCombination({ variations: [variation] });
const uncompensated = { ...compensated, temperatureCompensated: false };

test('labels a time beyond the listed ones as an estimate', () => {
  expect(resolveDevelopTime(buildCombination(), 22)).toMatchObject({
    seconds: 665,
    origin: 'estimate',
  });
});

test('uses a variation within 0.2 °C as it is', () => {
  expect(resolveDevelopTime(compensated, 23.9)).toMatchObject({
    tempC: 23.9,
    seconds: 500,
    origin: 'listed',
    variationId: 'warm',
  });
});

test('uses the time of a chosen computed variation', () => {
  const computed = { id: 'computed', tempC: 22, seconds: 665, computed: true };
  const combination = buildCombination({ variations: [variation, computed] });

  expect(resolveDevelopTime(combination, 22)).toMatchObject({
    seconds: 665,
    origin: 'computed',
  });
});

test('moves an uncompensated record to its nearest listed temperature', () => {
  expect(resolveDevelopTime(uncompensated, 23)).toMatchObject({
    tempC: 24,
    seconds: 500,
  });
});

test('steps to the next half degree Celsius', () => {
  expect(findAdjacentTemperature(compensated, 20.3, 1, 'C')).toBe(20.5);
  expect(findAdjacentTemperature(compensated, 20.3, -1, 'C')).toBe(20);
});

test('steps by whole degrees Fahrenheit', () => {
  expect(findAdjacentTemperature(compensated, 21.1, 1, 'F')).toBe(21.7);
});

test('steps an uncompensated record through its listed temperatures', () => {
  expect(findAdjacentTemperature(uncompensated, 20, 1, 'C')).toBe(24);
  expect(findAdjacentTemperature(uncompensated, 24, 1, 'C')).toBeNull();
});
