import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { RunText } from './RunText';

interface RunNoticeProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconComponent;
  text: string;
}

/** A banner of fixed height. A press opens whatever does not fit in it. */
export function RunNotice({ icon, text, ...props }: RunNoticeProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.notice} {...props}>
      <Icon icon={icon} size={18} />
      <RunText size={14} weight="medium" numberOfLines={2} style={styles.text}>
        {text}
      </RunText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    notice: {
      height: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 10,
      borderRadius: RADII.chip,
      borderWidth: 1,
      borderColor: colors.border,
    },
    text: { flexShrink: 1 },
  }),
);
