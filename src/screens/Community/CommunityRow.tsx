import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CombinationRow } from '../../components/combination/CombinationRow';
import { Icon } from '../../components/Icon';
import type { Combination } from '../../domain/combination';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectUserId } from '../../redux/slices/accountSlice';
import {
  selectIsWithdrawn,
  selectPhotos,
} from '../../redux/slices/communitySlice';
import { useTheme } from '../../theme/theme';
import { PhotoThumbnails } from '../Photos/PhotoThumbnails';

interface CommunityRowProps {
  combination: Combination;
  onPress: (combination: Combination) => void;
}

export const CommunityRow = memo(function CommunityRowContent({
  combination,
  onPress,
}: CommunityRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isLargeText } = useTheme();
  const { id, ownerId, authorName, ratingAvg, ratingCount, useCount } =
    combination;
  const isWithdrawn = useAppSelector(state => selectIsWithdrawn(state, id));
  const photos = useAppSelector(state => selectPhotos(state, id));
  const isOwn = useAppSelector(selectUserId) === ownerId;

  const average = ratingCount > 0 && !isWithdrawn && formatNumber(ratingAvg, 1);
  const counts = [
    ratingCount > 0
      ? t('detail.ratings', { count: ratingCount })
      : t('detail.noRatings'),
    useCount > 0 && t('community.uses', { count: useCount }),
  ].filter(Boolean);
  const status = isWithdrawn
    ? t('community.withdrawn.title')
    : counts.join(isLargeText ? '\n' : ' · ');
  const author = isOwn
    ? t('community.byYou')
    : authorName && t('community.byAuthor', { name: authorName });

  return (
    <CombinationRow
      combination={combination}
      onPress={onPress}
      footerLabel={[
        average && t('community.average', { average }),
        status,
        author,
      ]
        .filter(Boolean)
        .join(', ')}
      footer={
        <>
          <PhotoThumbnails photos={photos} />
          <View style={styles.footer}>
            <View style={styles.statistics}>
              <Icon
                icon={isWithdrawn ? EyeOff : Star}
                size={isLargeText ? 22 : 15}
                color={average ? 'accent' : 'secondaryText'}
                isFilled={Boolean(average)}
              />
              {average ? <AppText variant="control">{average}</AppText> : null}
              <AppText
                variant="caption"
                color="secondaryText"
                style={styles.text}
              >
                {status}
              </AppText>
            </View>
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.text}
            >
              {author}
            </AppText>
          </View>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  statistics: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
