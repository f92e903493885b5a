import type { Combination, Process } from '../combination';
import { buildDefaultSteps, type DefaultSteps } from '../steps';
import {
  type CombinationInput,
  combinationInputSchema,
  type CombinationValues,
  type StepValues,
} from './combinationInput';
import { INPUT_LIMITS } from './limits';
import { recomputeVariations } from './variations';

/** The catalogue's Ilford scheme, which is also the server's default. */
export const DEFAULT_SCHEME_ID = '287845bb-a7c1-5f4d-b0f4-0d739f2d4f7b';

export const DEFAULT_TEMP_C: Record<Process, number> = {
  bw: 20,
  c41: 38,
  e6: 38,
};

export interface EditingContext {
  createId: () => string;
  defaultSteps: DefaultSteps;
}

/** Colour gets only a develop step, because its other baths depend on the kit. */
export function buildInitialSteps(
  process: Process,
  { createId, defaultSteps }: EditingContext,
): StepValues[] {
  // `applyCombinationInput` replaces the develop step's time with the base time.
  return buildDefaultSteps(INPUT_LIMITS.baseSeconds.min, defaultSteps)
    .filter(step => process === 'bw' || step.kind === 'develop')
    .map(step => ({ ...step, id: createId() }));
}

/** Gives each field that is absent from `values` its default. */
export function fillCombinationDefaults(
  values: Partial<CombinationValues>,
  context: EditingContext,
): CombinationValues {
  const process = values.process ?? 'bw';
  return {
    film: '',
    manufacturer: '',
    format: '35mm',
    ei: null,
    developer: '',
    dilution: '',
    process,
    baseSeconds: null,
    baseTempC: DEFAULT_TEMP_C[process],
    temperatureCompensated: true,
    agitationSchemeId: DEFAULT_SCHEME_ID,
    notes: '',
    variations: [],
    steps: buildInitialSteps(process, context),
    ...values,
  };
}

/** The fields of a record that no editor changes. */
type RecordMetadata = Omit<Combination, keyof CombinationInput>;

export function buildNewRecordMetadata(id: string): RecordMetadata {
  return {
    id,
    ownerId: null,
    source: 'mine',
    shared: false,
    ratingAvg: 0,
    ratingCount: 0,
    useCount: 0,
    // Saving sets `updatedAt` and the owner.
    updatedAt: new Date(0).toISOString(),
    deleted: false,
  };
}

/** Returns `record` with `input`, and with everything that follows the base. */
export function applyCombinationInput(
  record: RecordMetadata,
  // `buildCatalogueRecord` turns these two into a publication.
  { attribution: _attribution, caution: _caution, ...input }: CombinationInput,
): Combination {
  return {
    ...record,
    ...input,
    temperatureCompensated:
      input.process === 'bw' && input.temperatureCompensated,
    variations: recomputeVariations(input, input.variations).sort(
      (a, b) => a.tempC - b.tempC,
    ),
    steps: input.steps.map((step, index) => ({
      ...step,
      order: index + 1,
      ...(step.kind === 'develop' && {
        seconds: input.baseSeconds,
        // A published range holds only for the temperature that it starts at.
        ...(step.tempC !== undefined &&
          step.tempC !== input.baseTempC && {
            tempC: input.baseTempC,
            tempCMax: undefined,
          }),
      }),
    })),
  };
}

/**
 * Builds a personal record from as little as film, EI, developer and time.
 * Throws a `ZodError` for values that `combinationInputSchema` refuses.
 */
export function createCombination(
  values: Partial<CombinationValues>,
  context: EditingContext,
): Combination {
  return applyCombinationInput(
    buildNewRecordMetadata(context.createId()),
    combinationInputSchema.parse(fillCombinationDefaults(values, context)),
  );
}
