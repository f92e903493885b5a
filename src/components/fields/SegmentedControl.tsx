import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import type { Option } from '../rows/OptionRow';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isStacked = useTheme().isLargeText && options.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row]}
    >
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText
            variant="control"
            color={option.value === value ? 'accentText' : 'text'}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) =>
  StyleSheet.create({
    track: {
      padding: 3,
      borderRadius: RADII.field,
      backgroundColor: colors.track,
    },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    segment: {
      flexGrow: 1,
      minWidth: 56,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADII.field - 3,
    },
    // The border marks the selection in dark mode, where the track is lighter.
    selected: {
      borderColor: scheme === 'dark' ? colors.accent : colors.surface,
      backgroundColor: colors.surface,
    },
    label: { textAlign: 'center' },
  }),
);
