import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { describeFormats } from '../../components/combination/useCombinationTags';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from './DetailHero.styles';

/** A longer film name would take three or more lines as a `title`. */
const MAX_TITLE_LENGTH = 32;

function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={useStyles().statistic}>
      <AppText variant="heading" color="onHero">
        {value}
      </AppText>
      <AppText variant="tag" color="onHero">
        {label}
      </AppText>
    </View>
  );
}

export function DetailHero({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatTemperature } = useFormatters();
  const { ratingAvg, ratingCount } = combination;
  const subtitle = [
    formatDeveloperWithLetter(combination),
    combination.manufacturer,
    // No-break spaces move the formats to the next line as a whole.
    describeFormats(t, combination).replaceAll(' ', '\u00A0'),
  ].filter(Boolean);

  return (
    <View style={styles.hero}>
      <View style={styles.overscrollFill} />
      <AppText
        role="heading"
        variant={
          combination.film.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
        }
        color="onHero"
      >
        {combination.film}
      </AppText>
      <AppText variant="label" color="onHero" style={styles.subtitle}>
        {subtitle.join(' · ')}
      </AppText>
      <View style={styles.statistics}>
        <View style={styles.statisticPair}>
          <Statistic
            value={formatDuration(combination.baseSeconds)}
            label={t('detail.time')}
          />
          <Statistic
            value={formatTemperature(combination.baseTempC)}
            label={t('detail.temperature')}
          />
        </View>
        <View style={styles.statisticPair}>
          <Statistic
            value={String(combination.ei)}
            label={t('catalogue.filters.ei')}
          />
          <Statistic
            value={ratingCount > 0 ? formatNumber(ratingAvg, 1) : '–'}
            label={
              ratingCount > 0
                ? t('detail.ratings', { count: ratingCount })
                : t('detail.noRatings')
            }
          />
        </View>
      </View>
    </View>
  );
}
