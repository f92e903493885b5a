import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { describeFormats } from '../../components/combination/useCombinationTags';
import { BackButton, HeroHeader } from '../../components/Headers';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { useFormatters } from '../../hooks/useFormatters';
import { useStyles } from './DetailHero.styles';

/** Stays in place while the hero scrolls. `children` are its icon buttons. */
export function DetailToolbar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <HeroHeader style={styles.toolbar}>
      <BackButton variant="hero" />
      <View style={styles.actions}>{children}</View>
    </HeroHeader>
  );
}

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
    describeFormats(t, combination),
  ].filter(Boolean);

  return (
    <View style={styles.hero}>
      <View style={styles.overscrollFill} />
      <AppText role="heading" variant="title" color="onHero">
        {combination.film}
      </AppText>
      <AppText variant="label" color="onHero">
        {subtitle.join(' · ')}
      </AppText>
      <View style={styles.statistics}>
        <Statistic
          value={formatDuration(combination.baseSeconds)}
          label={t('detail.time')}
        />
        <Statistic
          value={formatTemperature(combination.baseTempC)}
          label={t('detail.temperature')}
        />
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
  );
}
