import {
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  useController,
} from 'react-hook-form';
import { useInputError } from '../../hooks/useInputError';

/** Binds one field. An empty field shows its error only after a visit. */
export function useField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(control: UseControllerProps<Values, Name, Output>['control'], name: Name) {
  const translateInputError = useInputError();
  const { field, fieldState } = useController({ control, name });
  const isEmpty = field.value === null || field.value === '';
  const isErrorShown = fieldState.isTouched || fieldState.isDirty || !isEmpty;
  const onChange: (value: typeof field.value) => void = field.onChange;
  return {
    value: field.value,
    onChange,
    onBlur: field.onBlur,
    error: isErrorShown
      ? translateInputError(fieldState.error?.message)
      : undefined,
  };
}

/** Renames `onChange` for a text field. */
export function toTextProps<
  Props extends { onChange: (text: string) => void },
>({ onChange, ...props }: Props) {
  return { ...props, onChangeText: onChange };
}
