import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { Combination } from '../../domain/combination';
import { formatDuration } from '../../domain/duration';
import {
  buildTemperatureChart,
  type ChartPoint,
  computeRangeFraction,
} from '../../domain/temperatureChart';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePreference } from '../../hooks/usePreference';
import { createStylesHook, useTheme } from '../../theme/theme';

const PLOT_HEIGHT = 76;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 62;
const PLOT_INSET = 24;
const LABEL_WIDTH = 160;

function Legend({ knownLabel }: { knownLabel: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.legendItem}>
        <View style={[styles.marker, styles.knownMarker]} />
        <AppText variant="tag">{knownLabel}</AppText>
      </View>
      <View style={styles.legendItem}>
        <View style={styles.marker} />
        <AppText variant="tag" color="secondaryText">
          {t('detail.times.estimate')}
        </AppText>
      </View>
    </View>
  );
}

/** Plots develop time against temperature, with the time under each tick. */
export function TemperatureChart({
  combination,
}: {
  combination: Combination;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { formatTemperature } = useFormatters();
  const [unit] = usePreference('unit');
  const isNarrow = useIsNarrowWindow();
  const [width, setWidth] = useState(0);

  const { ticks, points } = buildTemperatureChart(combination, unit);
  const hasHourLabels = ticks.some(tick => tick.seconds >= 3600);
  const areLabelsWide = isLargeText || (isNarrow && hasHourLabels);
  const labelledTicks = ticks.filter(
    (_, index) => !areLabelsWide || index % 2 === 1,
  );
  const knownLabel = t(
    combination.source === 'catalogue'
      ? 'detail.times.published'
      : 'detail.times.entered',
  );
  const description = ticks.map(
    tick =>
      `${formatTemperature(tick.tempC)}: ${formatDuration(tick.seconds)}, ${
        tick.isEstimate ? t('detail.times.estimate') : knownLabel
      }`,
  );

  const maxSeconds = Math.max(...points.map(point => point.seconds));
  const minSeconds = Math.min(...points.map(point => point.seconds));
  const getX = ({ tempC }: ChartPoint) =>
    PLOT_INSET + computeRangeFraction(tempC) * (width - 2 * PLOT_INSET);
  const getY = ({ seconds }: ChartPoint) =>
    PLOT_TOP +
    ((maxSeconds - seconds) / (maxSeconds - minSeconds || 1)) *
      (PLOT_BOTTOM - PLOT_TOP);
  const curve = points.map(point => `${getX(point)},${getY(point)}`);
  const baseline = points.map(point => `${getX(point)},${PLOT_HEIGHT}`);

  return (
    <View
      accessible
      role="img"
      aria-label={description.join('; ')}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Legend knownLabel={knownLabel} />
      <Svg width="100%" height={PLOT_HEIGHT} opacity={width > 0 ? 1 : 0}>
        <Polygon
          points={[...curve, ...baseline.reverse()].join(' ')}
          fill={colors.accentTint}
          fillOpacity={0.6}
        />
        {labelledTicks.map(tick => (
          <Line
            key={tick.tempC}
            x1={getX(tick)}
            x2={getX(tick)}
            y1={getY(tick)}
            y2={PLOT_HEIGHT}
            stroke={colors.accent}
            strokeOpacity={0.2}
          />
        ))}
        <Polyline
          points={curve.join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        {points.map((point, index) => (
          <Circle
            key={index}
            cx={getX(point)}
            cy={getY(point)}
            r={point.isEstimate ? 3.5 : 5}
            fill={point.isEstimate ? colors.surface : colors.accent}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <View style={styles.axis}>
        {labelledTicks.map(tick => (
          <View
            key={tick.tempC}
            style={[styles.tick, { left: getX(tick) - LABEL_WIDTH / 2 }]}
          >
            <AppText
              variant={tick.isEstimate ? 'caption' : 'control'}
              color={tick.isEstimate ? 'secondaryText' : 'text'}
            >
              {formatDuration(tick.seconds)}
            </AppText>
            <AppText variant="tag" color="secondaryText">
              {formatTemperature(tick.tempC)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    chart: { gap: 2, paddingVertical: 10 },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: 12,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    marker: {
      width: 9,
      height: 9,
      borderRadius: 5,
      borderWidth: 1.5,
      borderColor: colors.accent,
    },
    knownMarker: { backgroundColor: colors.accent },
    axis: { height: 38 * fontScale, overflow: 'hidden' },
    tick: {
      position: 'absolute',
      bottom: 0,
      width: LABEL_WIDTH,
      alignItems: 'center',
    },
  }),
);
