import { StyleSheet, View } from 'react-native';
import type { Combination } from '../../domain/combination';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { TagList } from '../Tag';
import { FilmTile } from './FilmTile';

interface FilmSummaryProps extends Pick<Combination, 'manufacturer' | 'ei'> {
  title: string;
  subtitle: string;
  time: string;
  temperature: string;
  tags: string[];
  /** The one of `tags` that is shown as a warning. */
  warningTag?: string;
}

/** The main line of a list card: a film tile, two names, a time and tags. */
export function FilmSummary({
  manufacturer,
  ei,
  title,
  subtitle,
  time,
  temperature,
  tags,
  warningTag,
}: FilmSummaryProps) {
  const { isLargeText } = useTheme();
  const tile = <FilmTile manufacturer={manufacturer} ei={ei} />;
  const names = (
    <View style={styles.names}>
      <AppText variant="label" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {subtitle}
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

  const tagList = tags.length > 0 && (
    <TagList labels={tags} warningLabel={warningTag} />
  );

  return isLargeText ? (
    <>
      {names}
      <View style={styles.main}>
        {tile}
        {timeAndTemperature}
      </View>
      {tagList}
    </>
  ) : (
    <View style={styles.main}>
      {tile}
      <View style={styles.texts}>
        <View style={styles.namesAndTime}>
          {names}
          {timeAndTemperature}
        </View>
        {tagList}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 4 },
  namesAndTime: { flexDirection: 'row', gap: 8 },
  // The padding levels the baselines of the title and the larger time.
  names: { flexGrow: 1, flexShrink: 1, paddingTop: 4 },
  timeColumn: { alignItems: 'flex-end' },
  timeLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
