import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterBar } from '../../components/combination/FilterBar';
import { SearchField } from '../../components/fields/SearchField';
import { HeroHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { OfflineTag } from '../../components/OfflineTag';
import {
  COMMUNITY_SORTS,
  listCommunityFilterOptions,
} from '../../domain/community/communityQuery';
import { type FilterName, hasActiveFilter } from '../../domain/search/filters';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSortedCatalogue } from '../../redux/catalogue/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { selectSharedCombinations } from '../../redux/slices/communitySlice';
import { useTheme } from '../../theme/theme';
import { styles } from './CommunityScreen.styles';
import type { QueryControls } from './useCommunityQuery';

const FILTER_NAMES: FilterName[] = ['film', 'developer', 'ei'];
const MIN_HEIGHT_FOR_SUBTITLE = 640;

function CommunityFilters({ controls }: { controls: QueryControls }) {
  const catalogue = useAppSelector(selectSortedCatalogue);
  const reference = useAppSelector(selectCatalogueReference);
  const shared = useAppSelector(selectSharedCombinations);
  return (
    <FilterBar
      names={FILTER_NAMES}
      filters={controls.filters}
      onChange={controls.setFilters}
      listOptions={name =>
        listCommunityFilterOptions(reference, [...shared, ...catalogue], name)
      }
    />
  );
}

interface CommunityHeaderProps {
  controls: QueryControls;
  isOffline: boolean;
  isBusy: boolean;
}

export const CommunityHeader = memo(function CommunityHeaderContent({
  controls,
  isOffline,
  isBusy,
}: CommunityHeaderProps) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const [areFiltersShown, setAreFiltersShown] = useState(false);

  return (
    <>
      <HeroHeader style={styles.hero}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" color="onHero">
            {t('common.tabs.Community')}
          </AppText>
          {isOffline && <OfflineTag />}
          {isBusy && !isOffline && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.onHero}
            />
          )}
        </View>
        {!isLargeText && height >= MIN_HEIGHT_FOR_SUBTITLE && (
          <AppText color="onHero">{t('community.subtitle')}</AppText>
        )}
      </HeroHeader>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('community.searchPlaceholder')}
          value={controls.searchText}
          onChangeText={controls.setSearchText}
          action={
            <IconButton
              icon={SlidersHorizontal}
              variant={hasActiveFilter(controls.filters) ? 'accent' : 'inset'}
              label={t('community.filters')}
              aria-expanded={areFiltersShown}
              style={styles.filterButton}
              onPress={() => setAreFiltersShown(!areFiltersShown)}
            />
          }
        />
        <View>
          <ChipRow>
            {COMMUNITY_SORTS.map(sort => (
              <Chip
                key={sort}
                role="radio"
                label={t(`community.sorts.${sort}`)}
                isSelected={sort === controls.query.sort}
                onPress={() => controls.setSort(sort)}
              />
            ))}
          </ChipRow>
          {areFiltersShown && <CommunityFilters controls={controls} />}
        </View>
      </View>
    </>
  );
});
