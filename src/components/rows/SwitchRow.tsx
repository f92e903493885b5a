import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Touchable } from '../Touchable';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'label' | 'description' | 'icon'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that a wet thumb need not aim. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      paddingHorizontal: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 18,
      height: 18,
      marginLeft: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.secondaryText,
    },
    thumbOn: { width: 24, height: 24, backgroundColor: colors.onAccent },
  }),
);
