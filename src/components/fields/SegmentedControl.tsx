import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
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
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText variant="control" style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: RADII.field,
      backgroundColor: colors.track,
    },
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
    selected: { borderColor: colors.accent, backgroundColor: colors.surface },
    label: { textAlign: 'center' },
  }),
);
