import type { Batch } from '../domain/chemistry/batch';
import { getDefaultRule } from '../domain/chemistry/batchInput';
import { NO_ADJUSTMENTS } from '../domain/setup/runSettings';
import type { SetupDraft } from '../domain/setup/setupDraft';
import { createId } from '../services/ids';
import { buildEntry, type StorageEntry } from '../services/storage/recordType';
import { setupRecord } from '../services/storage/setupRecord';

/** Records of the bundled catalogue. */
export const CATALOGUE_IDS = {
  hp5InId11: 'e80cae1c-3637-5b92-9c5c-5072d5a7d80d',
  portraInTetenal: '1668830f-1dbb-5a02-8309-8910c22a6771',
  portraInCs41: '4a6e0686-441f-5018-8b7f-715e40a64102',
  triXInHc110: '170377fa-7291-5ec9-a7c8-2987a6528132',
  withRange: '1bf1af7c-6fe9-5ebc-a40d-687abb05e18d',
};

/** Defaults to a litre of Tetenal C-41, with its developer's published rule. */
export function buildBatch(overrides: Partial<Batch> = {}): Batch {
  const { developer = 'Tetenal Colortec C-41', dilution = 'stock' } = overrides;
  return {
    id: createId(),
    name: 'January kit',
    developer,
    dilution,
    mixedOn: '2027-01-02',
    volumeMl: 1000,
    developedRollCount: 0,
    rule: getDefaultRule({ developer, dilution }),
    countedSessionIds: [],
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides,
  };
}

/** Returns the stored value that opens Timer setup on a combination. */
export function buildSetupEntry(
  combinationId: string,
  overrides: Partial<SetupDraft> = {},
): StorageEntry {
  return buildEntry(setupRecord, {
    combinationId,
    tempC: 20,
    stepOverrides: [],
    batch: null,
    adjustments: NO_ADJUSTMENTS,
    ...overrides,
  });
}
