import type { TFunction } from 'i18next';
import {
  combinationFormSchema,
  type CombinationValues,
} from '../../domain/editing/combinationInput';

const FIELD_NAMES = [
  'film',
  'ei',
  'manufacturer',
  'developer',
  'dilution',
  'baseTempC',
  'baseSeconds',
  'variations',
  'steps',
  'notes',
  'attribution',
  'caution',
] as const;

/** Names the wrong fields or, when there are none, the empty ones. */
export function describeBlocker(
  t: TFunction,
  values: CombinationValues,
): string | undefined {
  const { error } = combinationFormSchema.safeParse(values);
  if (!error) {
    return undefined;
  }
  const failedNames = FIELD_NAMES.filter(name =>
    error.issues.some(issue => issue.path[0] === name),
  );
  const wrongNames = failedNames.filter(
    name => values[name] !== null && values[name] !== '',
  );
  const hasWrongField = wrongNames.length > 0;
  return t(hasWrongField ? 'editor.check' : 'editor.missing', {
    fields: (hasWrongField ? wrongNames : failedNames)
      .map(name => t(`editor.fields.${name}`))
      .join(', '),
  });
}
