import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export interface RowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Shown after the label, or below it at large font scales. */
  value?: string;
  /** Takes the place of `value`. */
  control?: ReactNode;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** One row of a `RowCard`. */
export function Row({
  label,
  description,
  icon,
  value,
  control,
  isDestructive = false,
  trailing,
}: RowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  // Keeps `trailing` level with `value`, and leaves large text the full width.
  const isTrailingBesideLabel =
    Boolean(trailing) &&
    description !== undefined &&
    (value !== undefined || isLargeText);
  const labelLine = (
    <View
      style={[
        styles.labelLine,
        control !== undefined && styles.controlLine,
        isTrailingBesideLabel && styles.fill,
      ]}
    >
      <AppText
        variant="label"
        color={isDestructive ? 'error' : 'text'}
        style={styles.shrinking}
      >
        {label}
      </AppText>
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.shrinking}>
          {value}
        </AppText>
      )}
      {control}
    </View>
  );

  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <View
          style={[styles.iconTile, isDestructive && styles.destructiveTile]}
        >
          <Icon
            icon={icon}
            size={19}
            color={isDestructive ? 'error' : 'accentText'}
          />
        </View>
      )}
      <View style={styles.texts}>
        {isTrailingBesideLabel ? (
          <View style={styles.labelAndTrailing}>
            {labelLine}
            {trailing}
          </View>
        ) : (
          labelLine
        )}
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {!isTrailingBesideLabel && trailing}
    </View>
  );
}

type LinkRowProps = RowProps & Pick<TouchableProps, 'onPress' | 'disabled'>;

/** A row that opens a screen or sheet, or runs an action. */
export function LinkRow({ onPress, disabled, ...rowProps }: LinkRowProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <Row
        trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
        {...rowProps}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 10,
    },
    iconTile: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.chip,
      backgroundColor: colors.accentTint,
    },
    destructiveTile: { backgroundColor: colors.errorTint },
    texts: { flex: 1, gap: 2 },
    labelAndTrailing: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    labelLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
      rowGap: 2,
    },
    controlLine: { rowGap: 8 },
    fill: { flex: 1 },
    shrinking: { flexShrink: 1 },
  }),
);
