import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/fields/Field';
import { Input } from '../../components/fields/Input';
import { useParsedText } from '../../components/fields/useParsedText';
import { IconButton } from '../../components/IconButton';
import { parseDecimal } from '../../domain/numbers';
import { createStylesHook } from '../../theme/theme';
import { FONTS } from '../../theme/typography';

interface NumberStepperRowProps {
  label: string;
  suffix: string;
  value: number | null | undefined;
  /** The buttons move to the next multiple of `step`. */
  step: number;
  error?: string;
  onChange: (value: number | null) => void;
  onBlur: () => void;
}

/** A stepper whose non-negative value can also be typed. */
export function NumberStepperRow({
  label,
  suffix,
  value = null,
  step,
  error,
  onChange,
  onBlur,
  children,
}: PropsWithChildren<NumberStepperRowProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useParsedText<string>({
    value,
    onChange,
    format: number => String(number ?? ''),
    parse: parseDecimal,
  });
  const stepCount = (value ?? 0) / step;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            variant="inset"
            label={t('common.decrease', { label })}
            disabled={stepCount <= 0}
            onPress={() => onChange((Math.ceil(stepCount) - 1) * step)}
          />
          <Input
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            suffix={suffix}
            isInvalid={error !== undefined}
            frameStyle={styles.frame}
            style={styles.input}
            value={text}
            onChangeText={setText}
            onBlur={onBlur}
          />
          <IconButton
            icon={Plus}
            variant="inset"
            label={t('common.increase', { label })}
            onPress={() => onChange((Math.floor(stepCount) + 1) * step)}
          />
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) =>
  StyleSheet.create({
    row: { gap: 8, paddingVertical: 10 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6,
    },
    // The label takes the spare width, so the stepper grows only on its own line.
    label: { flexGrow: 1000, flexShrink: 1, flexBasis: 100 * fontScale },
    stepper: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    frame: {
      flexGrow: 1,
      width: 36 + 44 * fontScale,
      gap: 4,
      paddingLeft: 4,
      paddingRight: 10,
    },
    input: { minHeight: 44, fontFamily: FONTS.semiBold, textAlign: 'right' },
  }),
);
