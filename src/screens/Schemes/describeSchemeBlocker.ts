import type { TFunction } from 'i18next';
import {
  schemeFormSchema,
  type SchemeValues,
} from '../../domain/editing/schemeForm';

/** Says what keeps `values` from being saved. */
export function describeSchemeBlocker(
  t: TFunction,
  values: SchemeValues,
): string | undefined {
  const issue = schemeFormSchema.safeParse(values).error?.issues.at(-1);
  if (!issue) {
    return undefined;
  }
  if (issue.message === 'noEvents') {
    return t('editor.errors.noEvents');
  }
  return t(issue.message === 'required' ? 'editor.missing' : 'editor.check', {
    fields: t(issue.path[0] === 'name' ? 'schemes.name' : 'schemes.pattern'),
  });
}
