import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { TagList } from '../Tag';
import { Touchable } from '../Touchable';
import { FilmTile } from './FilmTile';
import { useCombinationTags } from './useCombinationTags';

interface CombinationRowProps {
  combination: Combination;
  onPress: (combination: Combination) => void;
  /** For a list of records from several sources. */
  hasSourceTag?: boolean;
  /** For a list that is grouped by film. */
  isDeveloperFirst?: boolean;
  /** Shown below a divider. */
  footer?: ReactNode;
  /** What a screen reader says for `footer`. */
  footerLabel?: string;
}

export const CombinationRow = memo(function CombinationRowContent({
  combination,
  onPress,
  hasSourceTag = false,
  isDeveloperFirst = false,
  footer,
  footerLabel,
}: CombinationRowProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatTemperature } = useFormatters();
  const film = formatFilmName(combination);
  const developer = formatDeveloperWithLetter(combination);
  const time = formatDuration(combination.baseSeconds);
  const temperature = formatTemperature(combination.baseTempC);
  const tags = [
    ...(hasSourceTag ? [t(`common.sources.${combination.source}`)] : []),
    ...useCombinationTags(combination),
  ];
  const label = [
    film,
    developer,
    t('catalogue.ei', { ei: combination.ei }),
    time,
    temperature,
    ...tags,
    ...(footerLabel ? [footerLabel] : []),
  ].join(', ');

  const tile = (
    <FilmTile manufacturer={combination.manufacturer} ei={combination.ei} />
  );
  const names = (
    <View style={styles.names}>
      <AppText variant="label" numberOfLines={3}>
        {isDeveloperFirst ? developer : film}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {isDeveloperFirst ? film : developer}
      </AppText>
    </View>
  );
  const timeAndTemperature = (
    <View style={isLargeText ? styles.timeLine : styles.timeColumn}>
      <AppText variant="heading">{time}</AppText>
      <AppText variant="caption" color="secondaryText">
        {temperature}
      </AppText>
    </View>
  );

  return (
    <Touchable aria-label={label} onPress={() => onPress(combination)}>
      <Card style={styles.card}>
        {isLargeText ? (
          <>
            {names}
            <View style={styles.main}>
              {tile}
              {timeAndTemperature}
            </View>
            <TagList labels={tags} />
          </>
        ) : (
          <View style={styles.main}>
            {tile}
            <View style={styles.texts}>
              <View style={styles.namesAndTime}>
                {names}
                {timeAndTemperature}
              </View>
              <TagList labels={tags} />
            </View>
          </View>
        )}
        {footer ? (
          <>
            <Divider />
            {footer}
          </>
        ) : null}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  main: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 4 },
  namesAndTime: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  names: { flexGrow: 1, flexShrink: 1 },
  timeColumn: { alignItems: 'flex-end' },
  timeLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
