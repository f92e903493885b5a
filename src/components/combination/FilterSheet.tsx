import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CountedOption, FilterOption } from '../../domain/search/filters';
import { compactText, splitWords } from '../../domain/search/text';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Divider, RowCard } from '../Card';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../overlays/Sheet';
import { OptionRow } from '../rows/OptionRow';
import { VirtualList } from '../VirtualList';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

/** A list that the server filters has no counts. */
export type ListedOption = FilterOption & Partial<CountedOption>;

interface FilterSheetProps {
  title: string;
  options: ListedOption[];
  selected: FilterOption | undefined;
  /** Receives undefined for "All". */
  onChange: (option: FilterOption | undefined) => void;
  onClose: () => void;
}

/** Chooses one value of a filter. A long list of options can be searched. */
export function FilterSheet({
  title,
  options,
  selected,
  onChange,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [query, setQuery] = useState('');

  function renderOption(option?: ListedOption) {
    const label = option?.label ?? t('catalogue.filters.all');
    const count = option?.recordCount?.toString();
    return (
      <OptionRow
        key={option?.value ?? ''}
        // Large text leaves no room for a column of counts.
        label={isLargeText && count ? `${label} (${count})` : label}
        value={isLargeText ? undefined : count}
        isSelected={option?.value === selected?.value}
        onPress={() => {
          onClose();
          onChange(option);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowCard>{[undefined, ...options].map(renderOption)}</RowCard>
      </Sheet>
    );
  }

  const words = splitWords(query);
  const matches = options.filter(({ label }) =>
    words.every(word => compactText(label).includes(word)),
  );
  return (
    <Sheet isList title={title} onClose={onClose}>
      <SearchField
        placeholder={t('catalogue.filters.search')}
        value={query}
        onChangeText={setQuery}
      />
      <VirtualList
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          words.length === 0 ? (
            <>
              {renderOption()}
              <Divider />
            </>
          ) : null
        }
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            {t('catalogue.filters.noOptions')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 4, paddingBottom: GUTTER },
  empty: { paddingVertical: GUTTER, textAlign: 'center' },
});
