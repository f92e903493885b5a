import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  /** Shown after the label. */
  icon?: IconComponent;
  /** `button` opens something; the others expose `isSelected` as checked. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected = false,
  icon,
  role = 'button',
  ...props
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="control"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, through its parent's padding `inset`. */
export function ChipRow({
  inset = GUTTER,
  children,
}: PropsWithChildren<{ inset?: number }>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: 260,
      justifyContent: 'center',
      paddingVertical: 3,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      paddingHorizontal: 11,
      paddingVertical: 8,
      borderRadius: RADII.chip,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0 },
    rowContent: { gap: 6 },
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  }),
);
