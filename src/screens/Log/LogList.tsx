import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { Section } from '../../components/Section';
import { StorageNotices } from '../../components/StorageNotices';
import { VirtualList } from '../../components/VirtualList';
import type { LogEntry } from '../../domain/log/logEntry';
import {
  groupByMonth,
  type LogListItem,
  searchLog,
} from '../../domain/log/logList';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchResults } from '../../hooks/useSearchResults';
import { GUTTER } from '../../theme/metrics';
import { LogRow } from './LogRow';
import { styles } from './LogScreen.styles';
import { useSearchIndexing } from './useSearchIndexing';

/** A search field and the matching entries by month. Fills its parent. */
export function LogList({ entries }: { entries: LogEntry[] }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const { fieldProps, listProps } = useSearchResults<LogListItem>(query);
  const items = useMemo(
    () => groupByMonth(searchLog(entries, query)),
    [entries, query],
  );

  useSearchIndexing(entries);

  function renderItem({ item }: { item: LogListItem }) {
    return (
      <View style={styles.item}>
        {item.type === 'entry' ? (
          <LogRow entry={item.entry} />
        ) : (
          <Section
            title={formatMonth(item.date)}
            action={
              <AppText
                variant="caption"
                color="secondaryText"
                style={styles.count}
              >
                {t('log.runCount', { count: item.entryCount })}
              </AppText>
            }
          />
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('log.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          {...fieldProps}
        />
      </View>
      <VirtualList
        {...listProps}
        data={items}
        keyExtractor={item =>
          item.type === 'entry' ? item.entry.id : item.date
        }
        getItemType={item => item.type}
        renderItem={renderItem}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + bottomInset,
        }}
        ListHeaderComponent={StorageNotices}
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('log.noResults.title')}
            message={t('log.noResults.message')}
          />
        }
      />
    </>
  );
}
