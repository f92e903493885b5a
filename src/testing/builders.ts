import type { AgitationScheme } from '../domain/agitationScheme';
import type { Combination } from '../domain/combination';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { buildDefaultSteps } from '../domain/steps';
import { createId } from '../services/ids';
import {
  combinationRecord,
  schemeRecord,
} from '../services/storage/personalRecords';
import { preferencesRecord } from '../services/storage/preferencesRecord';
import { buildEntry, type StorageEntry } from '../services/storage/recordType';

const UPDATED_AT = '2027-01-01T12:00:00.000Z';

/** The id that `buildScheme` and `buildCombination` use by default. */
const SCHEME_ID = '5c4e0000-0000-4000-8000-000000000001';

export function buildScheme(
  overrides: Partial<AgitationScheme> = {},
): AgitationScheme {
  return {
    id: SCHEME_ID,
    ownerId: null,
    name: 'Gentle inversions',
    initialSeconds: 30,
    intervalSeconds: 60,
    agitateSeconds: 10,
    customEvents: [],
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export function buildCombination(
  overrides: Partial<Combination> = {},
): Combination {
  const baseSeconds = overrides.baseSeconds ?? 780;
  return {
    id: createId(),
    ownerId: null,
    source: 'mine',
    film: 'HP5 Plus',
    manufacturer: 'Ilford',
    format: '35mm',
    ei: 400,
    developer: 'ID-11',
    dilution: '1+1',
    process: 'bw',
    baseSeconds,
    baseTempC: 20,
    temperatureCompensated: true,
    agitationSchemeId: SCHEME_ID,
    notes: '',
    variations: [],
    steps: buildDefaultSteps(baseSeconds, DEFAULT_PREFERENCES.defaultSteps).map(
      (step, index) => ({ ...step, id: createId(), order: index + 1 }),
    ),
    shared: false,
    ratingAvg: 0,
    ratingCount: 0,
    useCount: 0,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  };
}

export interface StoredData {
  combinations?: Combination[];
  schemes?: AgitationScheme[];
  preferences?: Partial<Preferences>;
  /** Any other stored values. */
  entries?: StorageEntry[];
}

/** Returns the argument of `storage.setMany` that stores `data` on a phone. */
export function buildStoredValues({
  combinations = [],
  schemes = [],
  preferences,
  entries = [],
}: StoredData): Record<string, string> {
  const allEntries = [
    ...combinations.map(record =>
      buildEntry(combinationRecord, record, record.id),
    ),
    ...schemes.map(record => buildEntry(schemeRecord, record, record.id)),
    buildEntry(preferencesRecord, { ...DEFAULT_PREFERENCES, ...preferences }),
    ...entries,
  ];
  return Object.fromEntries(allEntries.map(({ key, value }) => [key, value]));
}
