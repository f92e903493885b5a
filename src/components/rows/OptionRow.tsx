import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Touchable } from '../Touchable';
import { Row, type RowProps } from './Row';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps extends Omit<RowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  onPress,
  ...rowProps
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.radio, isSelected && styles.selected]} />
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    radio: {
      width: 22,
      height: 22,
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: colors.secondaryText,
    },
    selected: { borderWidth: 7, borderColor: colors.accent },
  }),
);
