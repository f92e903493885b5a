import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { formatDuration } from '../../domain/duration';
import type { LogEntry } from '../../domain/log/logEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { translateStepName } from '../../i18n/labels';
import { useLogLabels } from './useLogLabels';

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
              trailing={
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
