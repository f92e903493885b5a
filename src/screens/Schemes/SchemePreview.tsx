import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import type { AgitationEvent } from '../../domain/agitationScheme';
import { formatDuration } from '../../domain/duration';
import { sum } from '../../domain/numbers';

interface SchemePreviewProps {
  events: AgitationEvent[];
  stepSeconds: number;
}

export function SchemePreview({ events, stepSeconds }: SchemePreviewProps) {
  const { t } = useTranslation();
  return (
    <Card isTinted style={styles.card}>
      <View style={styles.line}>
        <AppText variant="control">
          {t('schemes.preview', { time: formatDuration(stepSeconds) })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('schemes.previewSummary', {
            count: events.length,
            total: formatDuration(sum(events.map(event => event.seconds))),
          })}
        </AppText>
      </View>
      <AgitationStrip
        events={events}
        stepSeconds={stepSeconds}
        height={38}
        trackColor="surface"
      />
      <View aria-hidden style={styles.line}>
        {[0, Math.round(stepSeconds / 2), stepSeconds].map(seconds => (
          <AppText key={seconds} variant="tag" color="secondaryText">
            {formatDuration(seconds)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
