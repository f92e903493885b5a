import fc from 'fast-check';
import snapshot from '../../assets/catalogue/snapshot.json';
import { RECORD_KINDS } from '../../domain/backup/backupRecords';
import { FileError } from '../../domain/backup/fileError';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import { listSchemeIds } from '../../domain/editing/schemeReferences';
import { sum } from '../../domain/numbers';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { getDevelopStep } from '../../domain/setup/prepareRun';
import { buildBackup } from '../../testing/backupBuilders';
import { buildCombination, buildScheme } from '../../testing/builders';
import { buildLogEntry } from '../../testing/logBuilders';
import { prepareSetup } from '../../testing/prepareSetup';
import { buildBatch } from '../../testing/setupBuilders';
import { parseBackup, serializeBackup } from './backupFile';

const BACKUP = buildBackup({
  combinations: [buildCombination({ notes: '<é> 富士 🎞️' })],
  schemes: [buildScheme()],
  saved: [
    {
      combination: buildCombination({ source: 'community' }),
      schemes: [buildScheme()],
      savedAt: '2027-01-02T12:00:00.000Z',
    },
  ],
  logEntries: [buildLogEntry()],
  batches: [buildBatch()],
  preferences: DEFAULT_PREFERENCES,
  unreadable: { 'combination/1': '{"vers' },
});
const TEXT = serializeBackup(BACKUP);

test('a backup is parsed to what was serialized', () => {
  expect(parseBackup(TEXT)).toEqual({ ...BACKUP, damagedCount: 0 });
});

test('a byte order mark from a text editor is ignored', () => {
  expect(parseBackup(`\ufeff${TEXT}`).combinations).toHaveLength(1);
});

test.each([
  ['an empty file', ''],
  ['a truncated file', TEXT.slice(0, -20)],
  ['other JSON', '{"version":1}'],
  ['null', 'null'],
])('%s is not a backup', (_name, text) => {
  expect(() => parseBackup(text)).toThrow('notBackup');
});

test('a later format version is refused as such', () => {
  expect(() => parseBackup('{"format":"wetside-backup","version":3}')).toThrow(
    'newerVersion',
  );
});

test.each([
  ['a time past the limit', { baseSeconds: 1e9 }],
  ['an id that is no UUID', { id: '__proto__' }],
  ['no date', { updatedAt: 'yesterday' }],
])('a combination with %s is left out and counted', (_name, overrides) => {
  const combinations = [buildCombination(overrides), ...BACKUP.combinations];
  expect(
    parseBackup(serializeBackup({ ...BACKUP, combinations })),
  ).toMatchObject({
    combinations: BACKUP.combinations,
    damagedCount: 1,
  });
});

test('a synced combination without steps is intact', () => {
  const combinations = [buildCombination({ steps: [] })];
  expect(
    parseBackup(serializeBackup({ ...BACKUP, combinations })).damagedCount,
  ).toBe(0);
});

test('a combination whose steps have no develop step is damaged', () => {
  const steps = buildCombination().steps.slice(1);
  const combinations = [buildCombination({ steps })];
  expect(
    parseBackup(serializeBackup({ ...BACKUP, combinations })).damagedCount,
  ).toBe(1);
});

test.each([
  ['a time past the limit', { baseSeconds: 1e9 }],
  ['no develop step', { steps: buildCombination().steps.slice(1) }],
])(
  'a saved record or its pending update with %s is damaged',
  (_name, overrides) => {
    const intact = { combination: buildCombination(), schemes: [] };
    const damaged = { combination: buildCombination(overrides), schemes: [] };
    const savedAt = BACKUP.exportedAt;
    const saved = [
      { ...damaged, savedAt },
      { ...intact, savedAt, update: damaged },
    ];
    expect(
      parseBackup(serializeBackup({ ...BACKUP, saved })).damagedCount,
    ).toBe(2);
  },
);

test('every catalogue record is intact as a saved record', () => {
  const saved = snapshot.items.map(combination => ({
    combination,
    schemes: snapshot.reference.schemes.filter(scheme =>
      listSchemeIds(combination).includes(scheme.id),
    ),
    savedAt: BACKUP.exportedAt,
  }));
  expect(parseBackup(serializeBackup({ ...BACKUP, saved })).damagedCount).toBe(
    0,
  );
});

test('damaged preferences spare the records', () => {
  expect(
    parseBackup(TEXT.replace('"volume":80', '"volume":"loud"')),
  ).toMatchObject({
    preferences: null,
    combinations: BACKUP.combinations,
  });
});

describe('generated files', () => {
  const options = { seed: 20270111, numRuns: 1000 };
  let valueCount = 0;
  JSON.parse(TEXT, () => (valueCount += 1));
  /** Selects a value of `TEXT`, counted depth first. */
  const valueNumberArbitrary = fc.integer({ min: 1, max: valueCount });

  function replaceValue(valueNumber: number, replacement: unknown): string {
    let index = 0;
    return JSON.stringify(JSON.parse(TEXT), (key, value: unknown) => {
      index += 1;
      const isRecordList = RECORD_KINDS.some(kind => kind === key);
      return index === valueNumber && !isRecordList ? replacement : value;
    });
  }

  /** Returns null for a refused file, and rethrows any other error. */
  function tryParseBackup(text: string) {
    try {
      return parseBackup(text);
    } catch (error) {
      if (error instanceof FileError) {
        return null;
      }
      throw error;
    }
  }

  test('with any one value replaced, each record is parsed or counted, or the file is refused', () => {
    fc.assert(
      fc.property(
        valueNumberArbitrary,
        fc.jsonValue(),
        (valueNumber, replacement) => {
          const backup = tryParseBackup(replaceValue(valueNumber, replacement));
          if (backup) {
            const parsedCount = sum(
              RECORD_KINDS.map(kind => backup[kind].length),
            );
            expect(parsedCount + backup.damagedCount).toBe(RECORD_KINDS.length);
          }
        },
      ),
      options,
    );
  });

  test.each([1e9, 'wash'])(
    'with any one value replaced by %s, each parsed combination has a develop time within the limit',
    replacement => {
      for (let valueNumber = 1; valueNumber <= valueCount; valueNumber += 1) {
        const { combinations = [], saved = [] } =
          tryParseBackup(replaceValue(valueNumber, replacement)) ?? {};
        for (const combination of [
          ...combinations,
          ...saved.map(item => item.combination),
        ]) {
          const { seconds } = getDevelopStep(prepareSetup(combination));
          expect(seconds).toBeLessThanOrEqual(INPUT_LIMITS.baseSeconds.max);
        }
      }
    },
  );

  test('with any text spliced in, the file is parsed or refused', () => {
    fc.assert(
      fc.property(
        fc.nat(TEXT.length),
        fc.nat(20),
        fc.string({ unit: 'binary', maxLength: 4 }),
        (start, removedLength, inserted) => {
          const text =
            TEXT.slice(0, start) + inserted + TEXT.slice(start + removedLength);
          expect(() => tryParseBackup(text)).not.toThrow();
        },
      ),
      options,
    );
  });
});
