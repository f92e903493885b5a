import dayjs from 'dayjs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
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
  const contents = [
    solution !== batch.name && solution,
    formatVolume(batch.volumeMl),
  ].filter(Boolean);
  const date = formatDate(dayjs(batch.mixedOn).valueOf());
  const extensionLabels = describeExtensions(t, batch, formatNumber);

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <View style={styles.texts}>
            <AppText variant="subheading">{batch.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {contents.join(' · ')}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t('chemistry.mixedOnDate', { date })}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={18} color="secondaryText" />
        </View>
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
        <View style={styles.usageRow}>
          <AppText variant="control" style={styles.shrinking}>
            {describeUsage(t, batch)}
          </AppText>
          {isUsedUp && (
            <AppText variant="control" color="error">
              {t('chemistry.usedUp')}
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
    card: { gap: 10 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    texts: { flex: 1, gap: 2 },
    track: {
      height: 8,
      flexDirection: 'row',
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    fill: { borderRadius: RADII.pill, backgroundColor: colors.accent },
    usedUpFill: { backgroundColor: colors.error },
    usageRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    shrinking: { flexShrink: 1 },
  }),
);
