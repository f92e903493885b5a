import type { Combination } from '../domain/combination';
import { buildEntry, type StorageEntry } from '../services/storage/recordType';
import { savedCombinationRecord } from '../services/storage/savedCombinationRecord';
import { buildScheme } from './builders';

/** Returns the stored form of `combination` as saved to Library. */
export function buildSavedEntry(combination: Combination): StorageEntry {
  return buildEntry(
    savedCombinationRecord,
    {
      combination,
      schemes: [buildScheme({ id: combination.agitationSchemeId })],
      savedAt: '2026-12-01T12:00:00.000Z',
    },
    combination.id,
  );
}
