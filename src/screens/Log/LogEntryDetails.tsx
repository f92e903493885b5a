import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, RowCard } from '../../components/Card';
import { FilmTile } from '../../components/combination/FilmTile';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { formatDeveloper } from '../../domain/combinationLabels';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import type { LogEntry } from '../../domain/log/logEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { translateStepName } from '../../i18n/labels';
import { useLogLabels } from './useLogLabels';

interface LogEntryHeadingProps {
  entry: LogEntry;
  hasCombination: boolean;
}

/** Names the entry's combination, and opens it while it exists. */
export function LogEntryHeading({
  entry,
  hasCombination,
}: LogEntryHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { combinationId } = entry;
  const card = (
    <Card style={styles.heading}>
      <FilmTile manufacturer={entry.manufacturer} ei={entry.ei} />
      <View style={styles.names}>
        <AppText variant="heading">{formatFilmName(entry)}</AppText>
        <AppText color="secondaryText">{formatDeveloper(entry)}</AppText>
      </View>
      {hasCombination && (
        <Icon icon={ChevronRight} size={18} color="secondaryText" />
      )}
    </Card>
  );
  return hasCombination ? (
    <Touchable
      accessibilityHint={t('log.entry.openCombination')}
      onPress={() =>
        navigation.navigate('Detail', { combinationId }, { pop: true })
      }
    >
      {card}
    </Touchable>
  ) : (
    <>
      {card}
      <Banner message={t('log.entry.combinationMissing')} />
    </>
  );
}

/** The times and the settings of the run, which cannot be edited. */
export function RunDetails({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const { describeTank, listAdjustments } = useLogLabels();
  const { tank, rollCount, batch } = entry.settings;
  const adjustments = listAdjustments(entry.settings);
  return (
    <>
      <Section title={t('log.entry.times')}>
        <RowCard>
          {entry.steps.map(({ name, plannedSeconds, actualSeconds }, index) => (
            <Row
              key={index}
              label={translateStepName(t, name)}
              description={
                actualSeconds === plannedSeconds
                  ? undefined
                  : t('run.done.planned', {
                      duration: formatDuration(plannedSeconds),
                    })
              }
              control={
                <AppText variant="label">
                  {actualSeconds === 0
                    ? t('run.done.skipped')
                    : formatDuration(actualSeconds)}
                </AppText>
              }
            />
          ))}
        </RowCard>
      </Section>
      <Section title={t('log.entry.setup')}>
        <RowCard>
          <Row
            label={t('log.entry.started')}
            value={formatTimeOfDay(entry.date)}
          />
          <Row label={t('log.entry.rolls')} value={String(rollCount)} />
          {tank && (
            <Row label={t('log.entry.tank')} value={describeTank(tank)} />
          )}
          {batch && <Row label={t('log.entry.batch')} value={batch.name} />}
          {adjustments.length > 0 && (
            <Row
              label={t('log.entry.adjustments')}
              value={adjustments.join(' · ')}
            />
          )}
        </RowCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  names: { flex: 1 },
});
