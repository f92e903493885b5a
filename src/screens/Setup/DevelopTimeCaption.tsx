import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatDuration } from '../../domain/duration';
import { hasCause } from '../../domain/setup/deriveTime';
import {
  getDevelopStep,
  type PreparedRun,
} from '../../domain/setup/prepareRun';
import { FONTS } from '../../theme/typography';
import { useDescribeTimeLine } from './useDescribeTimeLine';

/** Names every change to the develop time, which may be left from the last roll. */
export function DevelopTimeCaption({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const describeTimeLine = useDescribeTimeLine(run);
  const { origin } = run.developTime;
  const step = getDevelopStep(run);
  const isOverridden = hasCause(step, 'override');
  const qualifier = isOverridden ? 'override' : origin;
  const changes = isOverridden ? [] : step.lines.slice(1);
  return (
    <>
      <AppText
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        style={styles.centered}
      >
        {`${t('common.stepNames.Develop')} `}
        <AppText variant="caption" style={styles.time}>
          {formatDuration(step.seconds)}
        </AppText>
        {qualifier !== 'listed' && ` · ${t(`setup.qualifiers.${qualifier}`)}`}
      </AppText>
      {changes.length > 0 && (
        <AppText variant="caption" color="accentText" style={styles.centered}>
          {t('setup.includes', {
            changes: changes.map(describeTimeLine).join(' · '),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  time: { fontFamily: FONTS.bold },
});
