import type { AgitationScheme } from '../agitationScheme';
import type { Combination } from '../combination';
import { extractCombinationValues } from './combinationValues';
import { createCombination, type EditingContext } from './createCombination';
import { countCharacters, isWithinLimit } from './limits';
import { copySchemes } from './schemeReferences';

interface DuplicationOptions extends EditingContext {
  /** Schemes that the copy must not reference: those of another member. */
  foreignSchemes: AgitationScheme[];
  /** A line for the notes that names the source document or the author. */
  credit?: string;
}

/** Returns the record's notes plus each catalogue fact that fits, cautions first. */
function buildNotes(original: Combination, credit: string | undefined): string {
  const { publication, variations } = original;
  const variationCautions = variations.map(({ tempC, published }) =>
    published?.caution && published.caution !== publication?.caution
      ? `${tempC} °C: ${published.caution}`
      : undefined,
  );
  return [
    publication?.caution,
    ...variationCautions,
    publication?.notes,
    credit,
  ].reduce<string>((notes, line) => {
    const extendedNotes = [notes, line].filter(Boolean).join('\n');
    return isWithinLimit('notes', countCharacters(extendedNotes))
      ? extendedNotes
      : notes;
  }, original.notes);
}

/** Returns a personal copy of any record, and the schemes to save with it. */
export function duplicateCombination(
  original: Combination,
  options: DuplicationOptions,
): { combination: Combination; schemes: AgitationScheme[] } {
  const { createId, foreignSchemes, credit } = options;
  const values = extractCombinationValues(original, options);
  const copy = createCombination(
    {
      ...values,
      notes: buildNotes(original, credit),
      variations: values.variations.map(item => ({ ...item, id: createId() })),
      steps: values.steps.map(step => ({ ...step, id: createId() })),
    },
    options,
  );
  return copySchemes(copy, foreignSchemes, createId);
}
