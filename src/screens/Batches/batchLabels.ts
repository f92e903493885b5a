import type { TFunction } from 'i18next';
import type { Batch } from '../../domain/chemistry/batch';
import { computeCapacity } from '../../domain/chemistry/reuseRule';

/** Returns, for example, `8 of 16 rolls developed`. */
export function describeUsage(t: TFunction, batch: Batch): string {
  const capacity = computeCapacity(batch);
  const developed = batch.developedRollCount;
  return capacity === null
    ? t('chemistry.usageUnlimited', { count: developed })
    : t('chemistry.usage', { count: capacity, developed });
}
