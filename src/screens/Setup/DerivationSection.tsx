import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatDuration } from '../../domain/duration';
import type { TimeLine } from '../../domain/setup/deriveTime';
import type { PreparedRun, PreparedStep } from '../../domain/setup/prepareRun';
import { translateStepName } from '../../i18n/labels';
import { SaveCombinationButton } from './SaveCombinationButton';
import { getSign } from './setupLabels';
import { useDescribeTimeLine } from './useDescribeTimeLine';

function describeChange({ seconds }: TimeLine, previous?: TimeLine): string {
  if (!previous) {
    return formatDuration(seconds);
  }
  const change = seconds - previous.seconds;
  return getSign(change) + formatDuration(Math.abs(change));
}

function StepDerivation({
  step,
  run,
}: {
  step: PreparedStep;
  run: PreparedRun;
}) {
  const { t } = useTranslation();
  const describeTimeLine = useDescribeTimeLine(run);
  return (
    <Card style={styles.card}>
      {step.lines.map((line, index) => (
        <View key={line.cause} accessible style={styles.line}>
          <AppText color="secondaryText" style={styles.cause}>
            {describeTimeLine(line)}
          </AppText>
          <AppText>{describeChange(line, step.lines[index - 1])}</AppText>
        </View>
      ))}
      <Divider />
      <View accessible style={styles.line}>
        <AppText variant="label" style={styles.cause}>
          {translateStepName(t, step.name)}
        </AppText>
        <AppText variant="label">{formatDuration(step.seconds)}</AppText>
      </View>
    </Card>
  );
}

/** Shows how each changed time was reached. Absent while no time is changed. */
export function DerivationSection({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const replacedIndex = run.plan.settings.countedWash ? run.washIndex : -1;
  const changedSteps = run.steps.filter(
    (step, index) => step.lines.length > 1 && index !== replacedIndex,
  );
  if (changedSteps.length === 0) {
    return null;
  }
  return (
    <Section title={t('setup.derivation.title')}>
      {changedSteps.map((step, index) => (
        <StepDerivation key={index} step={step} run={run} />
      ))}
      <SaveCombinationButton run={run} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  line: { flexDirection: 'row', gap: 12 },
  cause: { flex: 1 },
});
