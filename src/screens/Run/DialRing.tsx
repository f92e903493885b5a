import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

interface DialRingProps {
  size: number;
  /** The lit part of the ring, from 0 to 1. */
  fraction: number;
  /** A thick ring means that the user has something to do now. */
  isThick: boolean;
  isFilled: boolean;
}

export function DialRing({
  size,
  fraction,
  isThick,
  isFilled,
  children,
}: PropsWithChildren<DialRingProps>) {
  const { colors } = useTheme();
  const thickWidth = size / 17;
  const center = size / 2;
  const radius = center - thickWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: isThick ? thickWidth : thickWidth / 3,
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.drawing}>
        <Circle
          {...circle}
          stroke={colors.track}
          fill={isFilled ? colors.track : 'none'}
        />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.text}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
  content: { alignItems: 'center' },
});
