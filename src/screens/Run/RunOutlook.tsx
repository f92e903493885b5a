import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/duration';
import { estimateFinishMs } from '../../domain/timer/instruction';
import type { ActiveSession } from '../../domain/timer/session';
import { useFormatters } from '../../hooks/useFormatters';
import { translateStepName } from '../../i18n/labels';
import { RunText } from './RunText';
import { useRunLayout } from './useRunLayout';
import { useTickingTime } from './useTickingTime';

function FinishTime({
  session,
  size,
}: {
  session: ActiveSession;
  size: number;
}) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const finishMs = estimateFinishMs(session, useTickingTime(session.progress));
  return (
    <RunText size={size} weight="regular">
      {t('run.doneAt', { time: formatTimeOfDay(finishMs) })}
    </RunText>
  );
}

/** The next step, and the time of day at which the run ends. */
export function RunOutlook({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  const { contentWidth, scaleText } = useRunLayout();
  const size = Math.min(scaleText(contentWidth / 22), contentWidth / 19);
  const nextStep = session.plan.steps[session.progress.stepIndex + 1];
  return (
    <View style={styles.row}>
      <View accessible style={styles.next}>
        <RunText size={size} weight="regular" style={styles.fixed}>
          {nextStep ? t('run.next') : t('run.lastStep')}
        </RunText>
        {nextStep && (
          <>
            <RunText size={size} weight="bold" style={styles.name}>
              {translateStepName(t, nextStep.name)}
            </RunText>
            <RunText size={size} weight="bold" style={styles.fixed}>
              {`· ${formatDuration(nextStep.seconds)}`}
            </RunText>
          </>
        )}
      </View>
      <FinishTime session={session} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  next: { flex: 1, flexDirection: 'row', gap: 4 },
  name: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
