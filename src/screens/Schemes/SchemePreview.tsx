import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import type { AgitationEvent } from '../../domain/agitationScheme';
import { formatDuration } from '../../domain/duration';
import { sum } from '../../domain/numbers';
import { useTheme } from '../../theme/theme';

const TICKS = [
  { fraction: 0, textAlign: 'left' },
  { fraction: 0.5, textAlign: 'center' },
  { fraction: 1, textAlign: 'right' },
] as const;

interface SchemePreviewProps {
  events: AgitationEvent[];
  stepSeconds: number;
}

export function SchemePreview({ events, stepSeconds }: SchemePreviewProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const ticks = TICKS.filter(tick => !isLargeText || tick.fraction !== 0.5);
  return (
    <Card isTinted style={styles.card}>
      <View style={styles.line}>
        <AppText variant="control" style={styles.text}>
          {t('schemes.preview', { time: formatDuration(stepSeconds) })}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.text}>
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
      <View aria-hidden style={styles.axis}>
        {ticks.map(({ fraction, textAlign }) => (
          <AppText
            key={fraction}
            variant="tag"
            color="secondaryText"
            style={[styles.tick, { textAlign }]}
          >
            {formatDuration(Math.round(stepSeconds * fraction))}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  text: { flexShrink: 1 },
  axis: { flexDirection: 'row' },
  tick: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
