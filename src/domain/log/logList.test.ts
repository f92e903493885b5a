import { buildLogEntry } from '../../testing/logBuilders';
import { groupByMonth, searchLog } from './logList';

const TRI_X = buildLogEntry({
  film: 'Tri-X 400',
  manufacturer: 'Kodak',
  developer: 'D-76',
});
const HP5 = buildLogEntry({ note: 'Café in Köln' });

test.each([
  ['trix d76', [TRI_X]],
  ['kodak', [TRI_X]],
  ['CAFE koln', [HP5]],
  ['hp5 d76', []],
  ['', [TRI_X, HP5]],
])(
  'the query %j keeps the entries with all of its words',
  (query, expected) => {
    expect(searchLog([TRI_X, HP5], query)).toEqual(expected);
  },
);

test('each local month gets one heading with its count', () => {
  const entries = [
    new Date(2027, 0, 9),
    new Date(2027, 0, 1, 0, 0),
    new Date(2026, 11, 31, 23, 59),
    new Date(2025, 11, 31),
  ].map(date => buildLogEntry({ date: date.toISOString() }));

  expect(
    groupByMonth(entries).map(item =>
      item.type === 'month' ? item.entryCount : 'entry',
    ),
  ).toEqual([2, 'entry', 'entry', 1, 'entry', 1, 'entry']);
});
