import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { formatDuration } from '../../domain/duration';
import { sum } from '../../domain/numbers';
import type { FinishedRun } from '../../domain/timer/runPlan';
import { translateStepName } from '../../i18n/labels';

interface SummaryRowProps {
  label: string;
  value: string;
  detail?: string;
  isTotal?: boolean;
}

function SummaryRow({ label, value, detail, isTotal }: SummaryRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant={isTotal ? 'label' : 'body'}>{label}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
      <AppText variant={isTotal ? 'heading' : 'label'}>{value}</AppText>
    </View>
  );
}

/** The time that each step ran, with the planned time where it differs. */
export function FinishedRunSummary({ run }: { run: FinishedRun }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      {run.plan.steps.map((step, index) => {
        const seconds = run.actualSeconds[index] ?? 0;
        return (
          <SummaryRow
            key={index}
            label={translateStepName(t, step.name)}
            value={
              seconds > 0 ? formatDuration(seconds) : t('run.done.skipped')
            }
            detail={
              seconds === step.seconds
                ? undefined
                : t('run.done.planned', {
                    duration: formatDuration(step.seconds),
                  })
            }
          />
        );
      })}
      <SummaryRow
        isTotal
        label={t('run.done.total')}
        value={formatDuration(sum(run.actualSeconds))}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
  label: { flex: 1 },
});
