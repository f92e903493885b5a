import { buildScheme } from '../testing/builders';
import { buildAgitationEvents } from './agitation';
import type { AgitationPattern } from './agitationScheme';

/** Returns each event as [offsetSeconds, seconds]. */
function buildPairs(pattern: Partial<AgitationPattern>, stepSeconds: number) {
  return buildAgitationEvents(buildScheme(pattern), stepSeconds).map(event => [
    event.offsetSeconds,
    event.seconds,
  ]);
}

test('agitates at the start and on every interval before the end', () => {
  const pattern = {
    initialSeconds: 30,
    intervalSeconds: 60,
    agitateSeconds: 10,
  };

  expect(buildPairs(pattern, 180)).toEqual([
    [0, 30],
    [60, 10],
    [120, 10],
  ]);
});

test('clips an event that crosses the end', () => {
  expect(buildPairs({}, 64).at(-1)).toEqual([60, 4]);
});

test('an interval of 0 is one event for the whole step', () => {
  expect(buildPairs({ intervalSeconds: 0 }, 195)).toEqual([[0, 195]]);
});

test('merges events that touch', () => {
  const pattern = {
    initialSeconds: 60,
    intervalSeconds: 60,
    agitateSeconds: 5,
  };

  expect(buildPairs(pattern, 100)).toEqual([[0, 65]]);
});

test('leaves out events without a duration', () => {
  expect(buildPairs({ initialSeconds: 0, agitateSeconds: 0 }, 180)).toEqual([]);
});

test('custom events replace the pattern, in time order', () => {
  const customEvents = [
    { offsetSeconds: 1800, seconds: 5 },
    { offsetSeconds: 0, seconds: 60 },
  ];

  expect(buildPairs({ customEvents }, 3600)).toEqual([
    [0, 60],
    [1800, 5],
  ]);
});

test('an event inside another does not shorten it', () => {
  const customEvents = [
    { offsetSeconds: 0, seconds: 60 },
    { offsetSeconds: 10, seconds: 5 },
  ];

  expect(buildPairs({ customEvents }, 180)).toEqual([[0, 60]]);
});
