import type { Combination } from '../combination';
import { resolveSteps, type StepContent } from '../steps';
import type { CombinationValues, StepValues } from './combinationInput';
import type { EditingContext } from './createCombination';

export function toStepValues(step: StepContent, id: string): StepValues {
  return {
    id,
    name: step.name,
    kind: step.kind,
    seconds: step.seconds,
    useAgitation: step.useAgitation,
    agitationSchemeId: step.agitationSchemeId,
    tempC: step.tempC,
    tempCMax: step.tempCMax,
    note: step.note,
  };
}

/** Returns the editable fields. A record without steps gets the default steps. */
export function extractCombinationValues(
  record: Combination,
  { createId, defaultSteps }: EditingContext,
): CombinationValues {
  return {
    film: record.film,
    manufacturer: record.manufacturer,
    format: record.format,
    ei: record.ei,
    developer: record.developer,
    dilution: record.dilution,
    process: record.process,
    baseSeconds: record.baseSeconds,
    baseTempC: record.baseTempC,
    // The switch is hidden for colour, and starts on after a change to B&W.
    temperatureCompensated:
      record.temperatureCompensated || record.process !== 'bw',
    agitationSchemeId: record.agitationSchemeId,
    notes: record.notes,
    variations: record.variations.map(({ id, tempC, seconds, computed }) => ({
      id,
      tempC,
      seconds,
      computed,
    })),
    steps: resolveSteps(record, defaultSteps).map((step, index) =>
      toStepValues(step, record.steps[index]?.id ?? createId()),
    ),
  };
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedValues(
  initialValues: CombinationValues,
  values: CombinationValues,
): Partial<CombinationValues> {
  const initialByName: Record<string, unknown> = initialValues;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialByName[name]),
    ),
  );
}
