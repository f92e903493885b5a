import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { FilmSummary } from '../../components/combination/FilmSummary';
import { Touchable } from '../../components/Touchable';
import { formatDeveloper } from '../../domain/combinationLabels';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { getDevelopTimes, type LogEntry } from '../../domain/log/logEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { useLogLabels } from './useLogLabels';

export const LogRow = memo(function LogRowContent({
  entry,
}: {
  entry: LogEntry;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTemperature, formatWeekday } = useFormatters();
  const { listAdjustments } = useLogLabels();
  const film = formatFilmName(entry);
  const developer = formatDeveloper(entry);
  const time = formatDuration(getDevelopTimes(entry).actualSeconds);
  const temperature = formatTemperature(entry.tempC);
  const date = `${formatWeekday(entry.date)}, ${formatDate(entry.date)}`;
  const rolls = t('chemistry.rolls', { count: entry.settings.rollCount });
  const tags = listAdjustments(entry.settings);

  return (
    <Touchable
      aria-label={[
        film,
        developer,
        date,
        time,
        temperature,
        ...tags,
        rolls,
        entry.note,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
    >
      <Card style={styles.card}>
        <FilmSummary
          manufacturer={entry.manufacturer}
          ei={entry.ei}
          title={film}
          subtitle={developer}
          time={time}
          temperature={temperature}
          tags={tags}
        />
        {entry.note !== '' && <AppText numberOfLines={2}>{entry.note}</AppText>}
        <Divider />
        <View style={styles.footer}>
          <AppText variant="caption" color="secondaryText" style={styles.date}>
            {date}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {rolls}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  date: { flexShrink: 1 },
});
