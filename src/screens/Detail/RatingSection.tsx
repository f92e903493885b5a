import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { requireSignIn } from '../../redux/account/accountThunks';
import { selectCanRespond } from '../../redux/community/selectors';
import { selectMyRating } from '../../redux/slices/communitySlice';
import { rateCombination } from '../../redux/sync/queueThunks';
import { selectPendingStars } from '../../redux/sync/syncSelectors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { QueueStatus } from './QueueStatus';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function RatingSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id } = combination;
  const canRate = useAppSelector(state => selectCanRespond(state, combination));
  const myStars = useAppSelector(
    state => selectPendingStars(state, id) ?? selectMyRating(state, id) ?? 0,
  );

  function submitRating(stars: number): void {
    dispatch(rateCombination(combination, stars)).catch(error =>
      showErrorToast(error, t),
    );
  }

  if (!canRate) {
    return null;
  }
  return (
    <Section title={t('detail.rating.title')}>
      <Card style={styles.card}>
        <View
          role="radiogroup"
          aria-label={t('detail.rating.title')}
          style={styles.stars}
        >
          {STAR_COUNTS.map(stars => (
            <Touchable
              key={stars}
              role="radio"
              aria-label={t('detail.rating.rate', { count: stars })}
              aria-checked={stars === myStars}
              style={styles.star}
              onPress={() =>
                dispatch(requireSignIn('rate', () => submitRating(stars)))
              }
            >
              <Icon
                icon={Star}
                size={32}
                color={stars <= myStars ? 'accent' : 'secondaryText'}
                isFilled={stars <= myStars}
              />
            </Touchable>
          ))}
        </View>
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {t(myStars > 0 ? 'detail.rating.change' : 'detail.rating.prompt')}
        </AppText>
        <QueueStatus kind="rating" combinationId={id} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  stars: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { textAlign: 'center' },
});
