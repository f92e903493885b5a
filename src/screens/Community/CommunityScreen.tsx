import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import type { Combination } from '../../domain/combination';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import { selectIsConnected } from '../../redux/slices/appSlice';
import { isUnreachableError } from '../../services/api/apiError';
import { describeError } from '../../services/api/describeError';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { CommunityHeader } from './CommunityHeader';
import { CommunityRow } from './CommunityRow';
import { styles } from './CommunityScreen.styles';
import { EmptyCommunity } from './EmptyCommunity';
import { SignInBanner } from './SignInBanner';
import { useCommunityList } from './useCommunityList';
import { useCommunityQuery } from './useCommunityQuery';
import { useListedCombinations } from './useListedCombinations';

export function CommunityScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const openDetail = useOpenDetail();
  const listRef = useRef<FlashListRef<Combination>>(null);
  const controls = useCommunityQuery();
  const list = useCommunityList(controls.query);
  const combinations = useListedCombinations(controls.query, list);
  const hasRows = combinations.length > 0;
  const isOffline =
    !useAppSelector(selectIsConnected) || isUnreachableError(list.error);

  useScrollToTop(listRef);
  useEffect(() => {
    if (list.activity === 'loading') {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [list.activity]);

  function renderError(error: unknown, retry: () => void) {
    return (
      <View style={styles.item}>
        <Banner
          tone="error"
          message={describeError(error, t)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    );
  }

  function renderFooter() {
    if (list.pagingError !== undefined) {
      return renderError(list.pagingError, list.loadNextPage);
    }
    return list.pages?.nextCursor === undefined ? null : (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.pagingIndicator}
      />
    );
  }

  return (
    <Screen
      header={
        <CommunityHeader
          controls={controls}
          isOffline={isOffline}
          isBusy={hasRows && list.activity === 'loading'}
        />
      }
    >
      <VirtualList
        ref={listRef}
        testID="community-list"
        data={combinations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CommunityRow combination={item} onPress={openDetail} />
          </View>
        )}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + bottomInset,
        }}
        refreshControl={
          <RefreshControl
            refreshing={list.activity === 'refreshing'}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={() => list.reload('refreshing')}
          />
        }
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            {hasRows &&
              !isOffline &&
              list.error !== undefined &&
              renderError(list.error, () => list.reload())}
            {controls.query.q === undefined && (hasRows || !isOffline) && (
              <SignInBanner />
            )}
          </>
        }
        ListEmptyComponent={<EmptyCommunity list={list} controls={controls} />}
        ListFooterComponent={renderFooter()}
      />
      {list.hasNewRecords && (
        <Button
          isCompact
          icon={ArrowUp}
          label={t('community.showNew')}
          style={[styles.newRecords, { bottom: bottomInset + 12 }]}
          onPress={() => list.reload()}
        />
      )}
    </Screen>
  );
}
