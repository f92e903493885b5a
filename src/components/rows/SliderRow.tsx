import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Row, type RowProps } from './Row';

interface SliderRowProps extends Pick<
  RowProps,
  'label' | 'description' | 'icon'
> {
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called when the thumb is released, so that the layout holds still under it. */
  onChange: (value: number) => void;
}

export function SliderRow({
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  ...rowProps
}: SliderRowProps) {
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;

  return (
    <View>
      <Row {...rowProps} value={formatValue(shownValue)} />
      <Slider
        accessibilityLabel={rowProps.label}
        aria-valuenow={shownValue}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onSlidingStart={setDraggedValue}
        // A screen reader changes the value without a drag.
        onValueChange={draggedValue === null ? onChange : setDraggedValue}
        onSlidingComplete={nextValue => {
          setDraggedValue(null);
          onChange(nextValue);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -10 },
});
