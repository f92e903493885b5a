import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

/** Fades scrolling content out before it shows below the floating tab bar. */
export const TabBarFade = memo(function TabBarFadeContent() {
  const { background } = useTheme().colors;
  return (
    <View style={styles.fade}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.45" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -8,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
