import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../Touchable';
import { Calendar } from './Calendar';
import { Field, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  /** A local calendar date, `YYYY-MM-DD`. */
  value: string;
  onChange: (date: string) => void;
}

/** Chooses today or an earlier date from a calendar. */
export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = useFormatters().formatDate(value);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        style={styles.frame}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        <Icon icon={CalendarDays} size={19} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Calendar
            value={value}
            onChange={date => {
              setIsOpen(false);
              onChange(date);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: RADII.field,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    text: { flex: 1, fontFamily: FONTS.regular },
  }),
);
