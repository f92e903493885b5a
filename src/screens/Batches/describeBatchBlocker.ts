import type { TFunction } from 'i18next';
import {
  batchInputSchema,
  type BatchValues,
} from '../../domain/chemistry/batchInput';

/** The fields that can be invalid, in the order of the form. */
const FIELD_LABELS = [
  ['developer', 'chemistry.developer'],
  ['dilution', 'chemistry.dilution'],
  ['volumeMl', 'chemistry.volume'],
  ['ownRule', 'chemistry.rule.title'],
] as const;

/** Names the fields that keep `values` from being saved. */
export function describeBatchBlocker(
  t: TFunction,
  values: BatchValues,
): string | undefined {
  const issues = batchInputSchema.safeParse(values).error?.issues;
  if (!issues) {
    return undefined;
  }
  const fields = FIELD_LABELS.filter(([name]) =>
    issues.some(issue => issue.path[0] === name),
  ).map(([, labelKey]) => t(labelKey));
  const isMissing = issues.every(issue => issue.message === 'required');
  return t(isMissing ? 'editor.missing' : 'editor.check', {
    fields: fields.join(', '),
  });
}
