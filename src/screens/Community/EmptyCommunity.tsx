import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingRows } from '../../components/LoadingRows';
import { hasActiveFilter } from '../../domain/search/filters';
import { RequestFailure } from './RequestFailure';
import type { CommunityList } from './useCommunityList';
import type { QueryControls } from './useCommunityQuery';

interface EmptyCommunityProps {
  list: CommunityList;
  controls: QueryControls;
}

/** Takes the place of the rows, and says why there are none. */
export function EmptyCommunity({ list, controls }: EmptyCommunityProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowed =
    controls.query.q !== undefined || hasActiveFilter(controls.filters);

  if (list.activity === 'loading') {
    return <LoadingRows />;
  }
  if (list.error !== undefined) {
    return (
      <RequestFailure
        error={list.error}
        offlineMessage={t(
          isNarrowed ? 'community.offline.search' : 'community.offline.list',
        )}
        onRetry={() => list.reload()}
      />
    );
  }
  return isNarrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('catalogue.noResults.title')}
      message={t('community.noResults.message')}
    >
      <Button
        label={t('community.noResults.showAll')}
        onPress={controls.clearSearchAndFilters}
      />
      <Button
        variant="secondary"
        label={t('community.noResults.searchCatalogue')}
        onPress={() =>
          navigation.navigate('Catalogue', { query: controls.query.q })
        }
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title={t('community.empty.title')}
      message={t('community.empty.message')}
    >
      <Button
        label={t('community.empty.openLibrary')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </EmptyState>
  );
}
