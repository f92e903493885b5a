import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineTag } from '../../components/OfflineTag';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import type { CommunityQuery } from '../../domain/community/communityQuery';
import { isSameFilm } from '../../domain/community/publishedComparison';
import { isSameDilution } from '../../domain/dilution';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { isUnreachableError } from '../../services/api/apiError';
import { CommunityRow } from '../Community/CommunityRow';
import { useCommunityList } from '../Community/useCommunityList';
import { useListedCombinations } from '../Community/useListedCombinations';
import { usePushDetail } from './usePushDetail';

const MAX_ROW_COUNT = 3;

/** The best-rated shared times for a catalogue record's materials, if any. */
export function CommunityTimesSection({
  combination,
}: {
  combination: Combination;
}) {
  const { t } = useTranslation();
  const pushDetail = usePushDetail();
  const { films } = useAppSelector(selectCatalogueReference);
  const { film, developer, dilution, ei } = combination;
  const query = useMemo<CommunityQuery>(
    () => ({ sort: 'rating', film, developer, ei }),
    [film, developer, ei],
  );
  const list = useCommunityList(query);
  const matches = useListedCombinations(query, list).filter(
    record =>
      isSameFilm(films, combination, record) &&
      isSameDilution(developer, dilution, record.dilution),
  );
  if (matches.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('detail.communityTimes')}
      action={isUnreachableError(list.error) && <OfflineTag />}
    >
      {matches.slice(0, MAX_ROW_COUNT).map(record => (
        <CommunityRow
          key={record.id}
          combination={record}
          onPress={pushDetail}
        />
      ))}
    </Section>
  );
}
