import { parseFieldNumber } from '../../domain/numbers';
import { convertFromCelsius, convertToCelsius } from '../../domain/temperature';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { TextField, type TextFieldProps } from './TextField';
import { useParsedText } from './useParsedText';

interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Null while the text is empty or not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Follows `onChange` when the text is emptied, for an optional number. */
  onClear?: () => void;
  /** Converts between `value` and the unit that the user reads and types. */
  conversion?: {
    toDisplayed: (value: number) => number;
    fromDisplayed: (displayed: number) => number;
  };
}

/** Accepts a decimal point or comma. Pass `inputMode="numeric"` for integers. */
export function NumberField({
  value,
  onChange,
  onClear,
  conversion,
  ...fieldProps
}: NumberFieldProps) {
  const { formatNumber } = useFormatters();
  const [text, setText] = useParsedText<string>({
    value,
    onChange,
    format: number =>
      number === null
        ? ''
        : formatNumber(conversion?.toDisplayed(number) ?? number),
    parse: typedText => {
      const number = parseFieldNumber(typedText, {
        unit: fieldProps.suffix,
        isInteger: fieldProps.inputMode === 'numeric',
      });
      return number !== null && conversion
        ? conversion.fromDisplayed(number)
        : number;
    },
  });
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      onChangeText={typedText => {
        setText(typedText);
        if (typedText.trim() === '') {
          onClear?.();
        }
      }}
      {...fieldProps}
    />
  );
}

/** `value` is in °C; the user reads and types the preferred unit. */
export function TemperatureField(
  props: Omit<NumberFieldProps, 'conversion' | 'suffix'>,
) {
  const [unit] = usePreference('unit');
  return (
    <NumberField
      suffix={`°${unit}`}
      conversion={{
        toDisplayed: tempC => convertFromCelsius(tempC, unit),
        fromDisplayed: displayed => convertToCelsius(displayed, unit),
      }}
      {...props}
    />
  );
}
