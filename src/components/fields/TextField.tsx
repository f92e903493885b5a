import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  error,
  hint,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
