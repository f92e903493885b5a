import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  TextField,
  type TextFieldProps,
} from '../../components/fields/TextField';
import type { IconComponent } from '../../components/Icon';
import { hasErrorCode } from '../../services/api/apiError';
import { describeError } from '../../services/api/describeError';

export interface SingleFieldFormProps extends TextFieldProps {
  schema: z.ZodType<string, string>;
  /** Shown when `schema` or the server refuses the value. */
  invalidMessage: string;
  submitLabel: string;
  submitIcon?: IconComponent;
  /** Submits as soon as the text is valid. */
  shouldAutoSubmit?: boolean;
  /** A rejection is shown in the form, which keeps its text. */
  onSubmit: (value: string) => Promise<void>;
}

/** One text field and its button. `children` are shown between the two. */
export function SingleFieldForm({
  schema,
  invalidMessage,
  submitLabel,
  submitIcon,
  shouldAutoSubmit = false,
  defaultValue = '',
  onSubmit,
  onChangeText,
  children,
  ...fieldProps
}: PropsWithChildren<SingleFieldFormProps>) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema }), {
      error: () => invalidMessage,
    }),
    defaultValues: { value: defaultValue },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const { isSubmitting, errors } = formState;

  const submitForm = handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_request')) {
        setError('value', { message: invalidMessage });
      } else {
        setError(hasErrorCode(error, 'invalid_code') ? 'value' : 'root', {
          message: describeError(error, t),
        });
      }
    }
  });

  function submitUnlessBusy(): void {
    if (!isSubmitting) {
      submitForm();
    }
  }

  function changeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
    if (shouldAutoSubmit && schema.safeParse(text).success) {
      submitUnlessBusy();
    }
  }

  return (
    <>
      <TextField
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitUnlessBusy}
        {...fieldProps}
      />
      {children}
      {errors.root?.message !== undefined && (
        <Banner tone="error" message={errors.root.message} />
      )}
      <Button
        label={submitLabel}
        icon={submitIcon}
        isBusy={isSubmitting}
        onPress={submitUnlessBusy}
      />
    </>
  );
}
