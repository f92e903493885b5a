import type { TFunction } from 'i18next';
import { describeEiChange } from '../../components/combination/useCombinationTags';
import type { Dilution } from '../../domain/dilution';

/** Returns `Push +1`, `Pull −1` or `Normal`. */
export function describePush(t: TFunction, stops: number): string {
  return describeEiChange(t, 2 ** stops, 1) ?? t('setup.push.normal');
}

export function getSign(value: number): string {
  return value < 0 ? '−' : '+';
}

/** Returns, for example, `1 part concentrate + 31 parts water`. */
export function describeDilution(
  t: TFunction,
  { concentrateParts, waterParts }: Dilution,
  formatNumber: (value: number) => string,
): string {
  if (concentrateParts.length === 1 && waterParts === 0) {
    return t('setup.mix.undiluted');
  }
  const names =
    concentrateParts.length === 1 ? [t('setup.mix.concentrate')] : ['A', 'B'];
  return [...concentrateParts, waterParts]
    .map((count, index) =>
      t('setup.mix.parts', {
        count,
        parts: formatNumber(count),
        name: names[index] ?? t('setup.mix.water'),
      }),
    )
    .join(' + ');
}

/** Returns, for example, `−20%`. */
export function describePercentChange(
  t: TFunction,
  percent: number,
  formatNumber: (value: number) => string,
): string {
  const magnitude = formatNumber(Number(Math.abs(percent).toFixed(2)));
  return getSign(percent) + t('common.percent', { percent: magnitude });
}
