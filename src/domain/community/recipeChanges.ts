import type { AgitationScheme } from '../agitationScheme';
import type { Combination } from '../combination';
import { formatCombinationTitle } from '../combinationLabels';
import { listTimesByTemperature } from '../listedTimes';
import { agitationPatternSchema } from '../recordSchemas';

/** A record with the schemes that it refers to. */
export interface Recipe {
  combination: Combination;
  schemes: AgitationScheme[];
}

type TimeSubject = { tempC: number } | { stepName: string };

/** An added time has no `oldSeconds`, and a removed one no `newSeconds`. */
export type TimeChange = TimeSubject & {
  oldSeconds?: number;
  newSeconds?: number;
};

interface RecipeChanges {
  times: TimeChange[];
  /** The film, developer, dilution or EI differs. */
  hasMaterialChange: boolean;
  /** The agitation, the temperatures or the sequence of steps differs. */
  hasMethodChange: boolean;
}

function indexTimes(combination: Combination) {
  const times = new Map<string, { subject: TimeSubject; seconds: number }>();
  for (const { tempC, seconds } of listTimesByTemperature(combination)) {
    times.set(`develop/${tempC}`, { subject: { tempC }, seconds });
  }
  const steps = combination.steps.filter(step => step.kind !== 'develop');
  steps.forEach(({ name, seconds }, index) => {
    const occurrence = steps.slice(0, index).filter(step => step.name === name);
    times.set(`step/${name}/${occurrence.length}`, {
      subject: { stepName: name },
      seconds,
    });
  });
  return times;
}

function listTimeChanges(saved: Combination, latest: Combination) {
  const oldTimes = indexTimes(saved);
  const newTimes = indexTimes(latest);
  return [...new Map([...oldTimes, ...newTimes])]
    .map(([key, { subject }]): TimeChange => ({
      ...subject,
      oldSeconds: oldTimes.get(key)?.seconds,
      newSeconds: newTimes.get(key)?.seconds,
    }))
    .filter(change => change.oldSeconds !== change.newSeconds);
}

function serializeMaterials({ combination }: Recipe): string {
  return `${formatCombinationTitle(combination)}/${combination.ei}`;
}

function serializeMethod({ combination, schemes }: Recipe): string {
  const findPattern = (id = combination.agitationSchemeId) =>
    agitationPatternSchema.safeParse(schemes.find(scheme => scheme.id === id))
      .data;
  return JSON.stringify([
    combination.process,
    combination.baseTempC,
    combination.temperatureCompensated,
    combination.steps.map(step => [
      step.kind,
      step.tempC,
      step.useAgitation && findPattern(step.agitationSchemeId),
    ]),
  ]);
}

/** Returns undefined when both versions give the same run. */
export function findRecipeChanges(
  saved: Recipe,
  latest: Recipe,
): RecipeChanges | undefined {
  const times = listTimeChanges(saved.combination, latest.combination);
  const hasMaterialChange =
    serializeMaterials(saved) !== serializeMaterials(latest);
  const hasMethodChange = serializeMethod(saved) !== serializeMethod(latest);
  return times.length > 0 || hasMaterialChange || hasMethodChange
    ? { times, hasMaterialChange, hasMethodChange }
    : undefined;
}
