import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { RunText } from './RunText';
import { MIN_CONTROL_HEIGHT, useRunLayout } from './useRunLayout';

interface RunButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  isIconFilled?: boolean;
  /** `main` and `time` share the upper row; `step` fills the lower one. */
  variant: 'main' | 'time' | 'step';
}

export function RunButton({
  label,
  icon,
  isIconFilled,
  variant,
  ...props
}: RunButtonProps) {
  const styles = useStyles();
  const { isCompact, contentWidth, scaleText } = useRunLayout();
  const isStep = variant === 'step';
  const height = isCompact || isStep ? MIN_CONTROL_HEIGHT : 80;
  const textSize = isStep
    ? Math.min(scaleText(12.5), contentWidth / 24)
    : Math.min(scaleText(contentWidth / 17), contentWidth / 15.5);
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        { height },
        props.disabled && styles.disabled,
      ]}
      {...props}
    >
      {icon && (
        <Icon icon={icon} size={isStep ? 20 : 22} isFilled={isIconFilled} />
      )}
      <RunText size={textSize} style={styles.label}>
        {label}
      </RunText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    main: {
      flex: 2.1,
      flexDirection: 'row',
      gap: 7,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.text,
    },
    time: { flex: 1 },
    step: { flex: 1, gap: 3 },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.35 },
  }),
);
