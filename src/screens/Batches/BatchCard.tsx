import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { TagList } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { type Batch, hasCapacityFor } from '../../domain/chemistry/batch';
import { computeCapacity } from '../../domain/chemistry/reuseRule';
import { formatDeveloper } from '../../domain/combinationLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { describeExtensions, describeUsage } from './batchLabels';

interface BatchCardProps {
  batch: Batch;
  onPress: () => void;
}

export function BatchCard({ batch, onPress }: BatchCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const { formatVolume } = useVolumeFormat();
  const capacity = computeCapacity(batch);
  const isUsedUp = !hasCapacityFor(batch, 1);
  const solution = formatDeveloper(batch);
  // No-break spaces keep the date on one line.
  const date = formatDate(batch.mixedOn).replace(/ /g, '\u00a0');
  const mixedOn = t('chemistry.mixedOnDate', { date });
  const extensionLabels = describeExtensions(t, batch, formatNumber);

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Row
          icon={FlaskConical}
          label={batch.name}
          description={
            solution === batch.name ? mixedOn : `${solution}\n${mixedOn}`
          }
          trailing={
            <Icon icon={ChevronRight} size={18} color="secondaryText" />
          }
        />
        {capacity !== null && (
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                isUsedUp && styles.usedUpFill,
                { flex: Math.min(1, batch.developedRollCount / capacity) },
              ]}
            />
          </View>
        )}
        <View style={styles.wrappingRow}>
          <AppText variant="control" style={styles.shrinking}>
            {describeUsage(t, batch)}
          </AppText>
          {isUsedUp ? (
            <AppText variant="control" color="error">
              {t('chemistry.usedUp')}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondaryText">
              {formatVolume(batch.volumeMl)}
            </AppText>
          )}
        </View>
        {!isUsedUp && extensionLabels.length > 0 && (
          <TagList labels={extensionLabels} />
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    card: { gap: 8, paddingTop: 4 },
    track: {
      height: 8,
      flexDirection: 'row',
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    fill: { borderRadius: RADII.pill, backgroundColor: colors.accent },
    usedUpFill: { backgroundColor: colors.error },
    wrappingRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    shrinking: { flexShrink: 1 },
  }),
);
