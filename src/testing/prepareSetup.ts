import catalogue from '../assets/catalogue/snapshot.json';
import type { Batch } from '../domain/chemistry/batch';
import type { Combination } from '../domain/combination';
import { indexById } from '../domain/indexById';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { type PreparedRun, prepareRun } from '../domain/setup/prepareRun';
import {
  type Adjustments,
  NO_ADJUSTMENTS,
  type RunSettings,
} from '../domain/setup/runSettings';
import { buildScheme } from './builders';
import { CATALOGUE_IDS } from './setupBuilders';
import { buildRunSettings } from './timerBuilders';

const schemesById = indexById([...catalogue.reference.schemes, buildScheme()]);

export function findCatalogueRecord(
  predicate: (record: Combination) => unknown,
): Combination {
  const record = catalogue.items.find(predicate);
  if (!record) {
    throw new Error('No catalogue record satisfies predicate');
  }
  return record;
}

export const tetenal = findCatalogueRecord(
  ({ id }) => id === CATALOGUE_IDS.portraInTetenal,
);
export const cs41 = findCatalogueRecord(
  ({ id }) => id === CATALOGUE_IDS.portraInCs41,
);

export const DD_X = { developer: 'DD-X', dilution: '1+4' };
export const T_MAX = { developer: 'T-Max Developer', dilution: '1+4' };

export interface Choices extends Partial<
  Omit<RunSettings, 'adjustments' | 'batch'>
> {
  adjustments?: Partial<Adjustments>;
  batch?: Batch;
}

export function prepareSetup(
  combination: Combination,
  { adjustments, batch, ...settings }: Choices = {},
): PreparedRun {
  return prepareRun({
    combination,
    settings: {
      ...buildRunSettings(combination.baseTempC),
      ...settings,
      batch: batch ?? null,
      adjustments: { ...NO_ADJUSTMENTS, ...adjustments },
    },
    preferences: DEFAULT_PREFERENCES,
    schemesById,
    reference: catalogue.reference,
    batches: batch ? [batch] : [],
  });
}
