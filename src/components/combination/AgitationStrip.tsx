import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { AgitationEvent } from '../../domain/agitationScheme';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';

const TRACK_HEIGHT = 6;
const MIN_MARK_WIDTH = 3;

interface AgitationStripProps {
  events: AgitationEvent[];
  stepSeconds: number;
  height?: number;
  trackColor?: keyof Palette;
}

/** Draws a step as a bar with one mark per agitation. */
export function AgitationStrip({
  events,
  stepSeconds,
  height = 22,
  trackColor = 'track',
}: AgitationStripProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pointsPerSecond = width / stepSeconds;
  // Marks shrink on a long step, so that they do not merge into one block.
  const minMarkWidth = Math.min(MIN_MARK_WIDTH, width / (events.length * 2));
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          y={(height - TRACK_HEIGHT) / 2}
          width={width}
          height={TRACK_HEIGHT}
          rx={TRACK_HEIGHT / 2}
          fill={colors[trackColor]}
        />
        {events.map(event => (
          <Rect
            key={event.offsetSeconds}
            x={event.offsetSeconds * pointsPerSecond}
            width={Math.max(event.seconds * pointsPerSecond, minMarkWidth)}
            height={height}
            rx={2}
            fill={colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}
