import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseDurationFields } from '../../domain/duration';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import { useParsedText } from './useParsedText';

interface DurationFieldProps extends FieldProps {
  /** Seconds. Null while both inputs are empty or one is not a number. */
  value: number | null;
  onChange: (seconds: number | null) => void;
  onBlur?: () => void;
  autoFocus?: boolean;
}

function splitDuration(seconds: number | null) {
  return seconds === null
    ? { minutes: '', seconds: '' }
    : {
        minutes: String(Math.floor(seconds / 60)),
        seconds: String(seconds % 60).padStart(2, '0'),
      };
}

/** Has two inputs, because numeric keypads have no colon. */
export function DurationField({
  value,
  onChange,
  onBlur,
  autoFocus,
  ...fieldProps
}: DurationFieldProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useParsedText({
    value,
    onChange,
    format: splitDuration,
    parse: parseDurationFields,
  });
  const sharedProps = {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    isInvalid: fieldProps.error !== undefined,
    onBlur,
  } as const;
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Input
          {...sharedProps}
          frameStyle={styles.minutes}
          autoFocus={autoFocus}
          aria-label={t('common.minutesOf', { label: fieldProps.label })}
          placeholder="0"
          suffix={t('common.minutesUnit')}
          value={texts.minutes}
          onChangeText={minutes => setTexts({ ...texts, minutes })}
        />
        <Input
          {...sharedProps}
          frameStyle={styles.seconds}
          aria-label={t('common.secondsOf', { label: fieldProps.label })}
          placeholder="00"
          suffix={t('common.secondsUnit')}
          value={texts.seconds}
          onChangeText={seconds => setTexts({ ...texts, seconds })}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  // The minutes have up to three digits and the longer unit.
  minutes: { flex: 3 },
  seconds: { flex: 2 },
});
