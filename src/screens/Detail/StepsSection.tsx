import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import { formatDuration } from '../../domain/duration';
import { sum } from '../../domain/numbers';
import { resolveSteps, type StepContent } from '../../domain/steps';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { describeAgitation, translateStepName } from '../../i18n/labels';
import { selectSchemesForRecord } from '../../redux/library/selectors';
import { createStylesHook } from '../../theme/theme';

interface StepRowProps {
  step: StepContent;
  combinationId: string;
}

function StepRow({ step, combinationId }: StepRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTemperatureRange } = useFormatters();
  const schemesById = useAppSelector(state =>
    selectSchemesForRecord(state, combinationId),
  );
  const ownScheme =
    step.useAgitation && schemesById[step.agitationSchemeId ?? ''];
  const details = [
    step.tempC !== undefined &&
      formatTemperatureRange(step.tempC, step.tempCMax),
    ownScheme && describeAgitation(t, ownScheme),
    step.note,
  ].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <View
        style={[styles.dot, step.kind === 'develop' && styles.developDot]}
      />
      <View style={styles.texts}>
        <View style={styles.row}>
          <AppText variant="label" style={styles.texts}>
            {translateStepName(t, step.name)}
          </AppText>
          <AppText variant="label">{formatDuration(step.seconds)}</AppText>
        </View>
        {details.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function StepsSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [defaultSteps] = usePreference('defaultSteps');
  const steps = resolveSteps(combination, defaultSteps);
  return (
    <Section
      title={t('detail.steps.title')}
      footnote={
        combination.steps.length === 0 ? t('detail.steps.defaults') : undefined
      }
    >
      <Card>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} combinationId={combination.id} />
        ))}
        <Divider />
        <View accessible style={styles.row}>
          <AppText color="secondaryText" style={styles.texts}>
            {t('detail.steps.total')}
          </AppText>
          <AppText color="secondaryText">
            {formatDuration(sum(steps.map(step => step.seconds)))}
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
    texts: { flex: 1 },
    dot: {
      width: 10,
      height: 10,
      marginTop: 10 * fontScale - 5,
      borderRadius: 5,
      backgroundColor: colors.track,
    },
    developDot: { backgroundColor: colors.accent },
  }),
);
