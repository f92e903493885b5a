import type { TFunction } from 'i18next';
import { describeErrorCode } from '../../services/api/describeError';
import type { Rejection } from '../../services/sync/queueEntry';

const NAMED_FIELDS = [
  'film',
  'manufacturer',
  'ei',
  'developer',
  'dilution',
  'baseSeconds',
  'baseTempC',
  'notes',
  'variations',
  'steps',
  'name',
] as const;

/** Returns the cause of `rejection`, naming the fields to correct. */
export function describeRejection(
  { code, fields = {} }: Rejection,
  t: TFunction,
): string {
  if (Object.values(fields).includes('unknown_scheme')) {
    return t('account.rejected.unknownScheme');
  }
  const rootFields = Object.keys(fields).map(path => path.split('.')[0]);
  const labels = NAMED_FIELDS.filter(field => rootFields.includes(field)).map(
    field => t(`account.rejected.fields.${field}`),
  );
  return labels.length > 0
    ? t('account.rejected.invalidFields', { fields: labels.join(', ') })
    : describeErrorCode(code, t);
}
