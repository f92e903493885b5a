import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/rows/Row';
import type { Combination } from '../../domain/combination';
import { compareWithPublished } from '../../domain/community/publishedComparison';
import { formatDuration } from '../../domain/duration';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectCatalogueCombinations,
  selectCatalogueReference,
} from '../../redux/slices/catalogueSlice';
import { usePushDetail } from './usePushDetail';

/** Renders nothing when the catalogue has no time to compare with. */
export function PublishedComparisonCard({
  combination,
}: {
  combination: Combination;
}) {
  const { t } = useTranslation();
  const pushDetail = usePushDetail();
  const { formatTemperature } = useFormatters();
  const catalogue = useAppSelector(selectCatalogueCombinations);
  const reference = useAppSelector(selectCatalogueReference);
  const comparison = useMemo(
    () => compareWithPublished(combination, catalogue, reference),
    [combination, catalogue, reference],
  );
  if (!comparison) {
    return null;
  }
  const { published, seconds, isEstimate, differencePercent } = comparison;
  const direction = differencePercent > 0 ? 'longer' : 'shorter';
  return (
    <RowCard>
      <LinkRow
        icon={BookOpen}
        label={t(
          `detail.comparison.${differencePercent === 0 ? 'same' : direction}`,
          { percent: Math.abs(differencePercent) },
        )}
        description={t(
          `detail.comparison.${isEstimate ? 'estimated' : 'published'}`,
          {
            time: formatDuration(seconds),
            temperature: formatTemperature(combination.baseTempC),
          },
        )}
        onPress={() => pushDetail(published)}
      />
    </RowCard>
  );
}
