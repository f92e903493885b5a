import type { LogEntry } from '../../src/domain/log/logEntry';
import { buildCombination, buildScheme } from '../../src/testing/builders';
import { buildLogEntry, buildStoredLog } from '../../src/testing/logBuilders';
import { buildRunSettings } from '../../src/testing/timerBuilders';

const DAY_MS = 86_400_000;

export const HP5 = buildCombination();
export const TRI_X = buildCombination({
  film: 'Tri-X 400',
  manufacturer: 'Kodak',
  developer: 'D-76',
  baseSeconds: 585,
});

function buildSampleEntry(
  combination: typeof HP5,
  ageDays: number,
  overrides: Partial<LogEntry> = {},
): LogEntry {
  const { film, manufacturer, ei, developer, dilution } = combination;
  return buildLogEntry({
    combinationId: combination.id,
    film,
    manufacturer,
    ei,
    developer,
    dilution,
    date: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
    steps: combination.steps.map(({ name, kind, seconds }) => ({
      name,
      kind,
      plannedSeconds: seconds,
      actualSeconds: seconds,
    })),
    ...overrides,
  });
}

export const LONG_NAMED_ENTRY = buildSampleEntry(HP5, 0, {
  combinationId: 'deleted',
  film: 'Kodak Professional Technical Pan 2415, expired in March 1994',
  manufacturer: 'Kodak',
  ei: 12800,
  developer: 'Photographers’ Formulary Pyrocat-HD in glycol, second bottle',
  dilution: '1+1+100 (semi-stand)',
  note: 'Thin in the shadows. '.repeat(23),
});

export const SAMPLE_ENTRIES = [
  buildSampleEntry(HP5, 3, {
    tempC: 22,
    note: 'Harbour at dusk. Good shadow detail; the highlights print easily.',
    steps: [
      {
        name: 'Develop',
        kind: 'develop',
        plannedSeconds: 665,
        actualSeconds: 675,
      },
      { name: 'Stop', kind: 'stop', plannedSeconds: 30, actualSeconds: 0 },
      { name: 'Fix', kind: 'fix', plannedSeconds: 300, actualSeconds: 300 },
      { name: 'Wash', kind: 'wash', plannedSeconds: 600, actualSeconds: 600 },
    ],
    settings: {
      ...buildRunSettings(22),
      tank: { presetId: 'patersonTwo35', volumeMl: 580 },
      rollCount: 2,
    },
  }),
  buildSampleEntry(TRI_X, 6, {
    settings: {
      ...buildRunSettings(20),
      batch: { id: 'batch', name: 'D-76, December' },
      adjustments: {
        rotary: true,
        rotaryReductionPercent: 15,
        percent: 10,
        pushStops: 0,
      },
    },
  }),
  buildSampleEntry(HP5, 35, { note: 'A little flat. Try 10% longer.' }),
  buildSampleEntry(HP5, 38),
  buildSampleEntry(HP5, 70),
];

export const SAMPLE_DATA = {
  combinations: [HP5, TRI_X],
  schemes: [buildScheme()],
  entries: buildStoredLog(SAMPLE_ENTRIES),
};
