import type { TFunction } from 'i18next';
import type { Batch } from '../../domain/chemistry/batch';
import {
  computeCapacity,
  computeExtensionAmount,
  type RuleUsage,
} from '../../domain/chemistry/reuseRule';
import { formatDuration } from '../../domain/duration';
import { describePercentChange } from '../Setup/setupLabels';

/** Returns, for example, `8 of 16 rolls developed`. */
export function describeUsage(t: TFunction, batch: Batch): string {
  const capacity = computeCapacity(batch);
  const developed = batch.developedRollCount;
  return capacity === null
    ? t('chemistry.usageUnlimited', { count: developed })
    : t('chemistry.usage', { count: capacity, developed });
}

/** Returns a label such as `Developer +30%` per bath that the next roll extends. */
export function describeExtensions(
  t: TFunction,
  usage: RuleUsage,
  formatNumber: (value: number) => string,
): string[] {
  return usage.rule.extensions.flatMap(extension => {
    const amount = computeExtensionAmount(usage, extension);
    const change =
      extension.unit === 'percent'
        ? describePercentChange(t, amount, formatNumber)
        : `+${formatDuration(Math.round(amount))}`;
    const bath = t(`chemistry.baths.${extension.bath}`);
    return amount > 0 ? `${bath} ${change}` : [];
  });
}
