import { buildCombination } from '../testing/builders';
import { buildTemperatureChart } from './temperatureChart';

function buildWithVariation(tempC: number, computed = false) {
  return buildCombination({
    variations: [{ id: 'variation', tempC, seconds: 600, computed }],
  });
}

function listKnownTemperatures(tempC: number, computed?: boolean): number[] {
  return buildTemperatureChart(buildWithVariation(tempC, computed), 'C')
    .points.filter(point => !point.isEstimate)
    .map(point => point.tempC);
}

it('estimates the temperatures that have no known time', () => {
  expect(buildTemperatureChart(buildCombination(), 'C').ticks).toContainEqual({
    tempC: 22,
    seconds: 665,
    isEstimate: true,
  });
});

it('plots a known time between two ticks', () => {
  expect(listKnownTemperatures(23)).toEqual([20, 23]);
});

it('does not plot a computed variation as known', () => {
  expect(listKnownTemperatures(24, true)).toEqual([20]);
});

it('does not plot a time outside the reliable range', () => {
  expect(listKnownTemperatures(29)).toEqual([20]);
});

it('shows a time published for 24 °C at the 75 °F tick', () => {
  expect(
    buildTemperatureChart(buildWithVariation(24), 'F').ticks,
  ).toContainEqual({ tempC: 23.9, seconds: 600, isEstimate: false });
});
