import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Combination } from '../../domain/combination';
import { formatCombinationTitle } from '../../domain/combinationLabels';

const MAX_NAMED_COUNT = 8;

/** Names the combinations that a change to a scheme touches. */
export function SchemeUsage({ combinations }: { combinations: Combination[] }) {
  const { t } = useTranslation();
  if (combinations.length === 0) {
    return null;
  }
  const lines = combinations
    .slice(0, MAX_NAMED_COUNT)
    .map(formatCombinationTitle);
  if (combinations.length > MAX_NAMED_COUNT) {
    lines.push(
      t('schemes.more', { number: combinations.length - MAX_NAMED_COUNT }),
    );
  }
  return (
    <Banner
      title={t('schemes.usedBy', { count: combinations.length })}
      message={lines.join('\n')}
    />
  );
}
