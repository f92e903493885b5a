import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Combination } from '../../domain/combination';
import { type FilterName, hasActiveFilter } from '../../domain/search/filters';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSearchResults } from '../../hooks/useSearchResults';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { Section } from '../Section';
import { VirtualList } from '../VirtualList';
import { CatalogueGate } from './CatalogueGate';
import { CombinationRow } from './CombinationRow';
import { FilterBar } from './FilterBar';
import type { ListItem } from './listItems';
import { type SearchScope, useCombinationSearch } from './useCombinationSearch';

const FILTER_NAMES: Record<SearchScope, FilterName[]> = {
  library: ['source', 'film', 'developer', 'ei'],
  catalogue: ['film', 'developer', 'ei', 'manufacturer', 'format', 'process'],
};

/** On a shorter window, a fixed header would leave too little room for rows. */
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 700;

interface SearchableCombinationListProps {
  scope: SearchScope;
  onSelect: (combination: Combination) => void;
  initialQuery?: string;
  /**
   * Stands above the search field where there is room, or else scrolls above
   * the first row. A search hides it.
   */
  header?: ReactNode;
  /** Returns further buttons for a search without results. */
  renderNoResultActions?: (query: string) => ReactNode;
  /** For a parent that has the gutter and the bottom inset already. */
  isInSheet?: boolean;
}

/** A search field, filters and the matching records. Fills its parent. */
export function SearchableCombinationList({
  scope,
  onSelect,
  initialQuery = '',
  header,
  renderNoResultActions,
  isInSheet = false,
}: SearchableCombinationListProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const search = useCombinationSearch(scope, initialQuery);
  const { appliedQuery, filters } = search;
  const { fieldProps, listProps } = useSearchResults<ListItem>(
    appliedQuery,
    filters,
  );
  const isCatalogue = scope === 'catalogue';
  const isFiltered = hasActiveFilter(filters);
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const isHeaderFixed =
    height >= MIN_FIXED_HEADER_WINDOW_HEIGHT && !isLargeText;
  const isHeaderShown = appliedQuery === '' && !isFiltered;

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'record') {
      return (
        <View style={styles.row}>
          <CombinationRow
            combination={item.combination}
            hasSourceTag={!isCatalogue}
            isDeveloperFirst={isCatalogue}
            onPress={onSelect}
          />
        </View>
      );
    }
    const { film, entries } = item.group;
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <Section title={film.label} />
        </View>
      );
    }
    const label = t('catalogue.showAll', { total: entries.length });
    return (
      <Button
        isCompact
        variant="plain"
        icon={ChevronDown}
        label={label}
        aria-label={`${label}: ${film.label}`}
        style={styles.expander}
        onPress={() => search.expandFilm(film.key)}
      />
    );
  }

  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('catalogue.noResults.title')}
      message={t(`catalogue.noResults.${isFiltered ? 'filtered' : scope}`)}
    >
      {isFiltered && (
        <Button
          variant="secondary"
          label={t('catalogue.noResults.withoutFilters')}
          onPress={() => search.setFilters({})}
        />
      )}
      {renderNoResultActions?.(appliedQuery)}
    </EmptyState>
  );

  return (
    <View style={[styles.container, isInSheet && styles.inSheet]}>
      <View style={styles.controls}>
        {isHeaderShown && isHeaderFixed && header}
        <SearchField
          placeholder={t('catalogue.searchPlaceholder')}
          value={search.query}
          onChangeText={search.setQuery}
          {...fieldProps}
        />
        <FilterBar
          names={FILTER_NAMES[scope]}
          hasManufacturerOnly={isCatalogue}
          filters={filters}
          onChange={search.setFilters}
          listOptions={search.listOptions}
        />
      </View>
      <VirtualList
        {...listProps}
        data={search.items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + (isInSheet ? 0 : bottomInset),
        }}
        ListHeaderComponent={
          isHeaderShown && !isHeaderFixed ? <>{header}</> : null
        }
        ListEmptyComponent={
          isCatalogue ? <CatalogueGate>{noResults}</CatalogueGate> : noResults
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inSheet: { marginHorizontal: -GUTTER },
  controls: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 6,
  },
  heading: { paddingBottom: 8 },
  row: { paddingBottom: 10 },
  expander: { marginTop: -6 },
});
