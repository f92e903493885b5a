import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/fields/DateField';
import {
  TextField,
  type TextFieldProps,
} from '../../components/fields/TextField';
import { VolumeField } from '../../components/fields/VolumeField';
import { StepperRow } from '../../components/rows/StepperRow';
import { BATCH_LIMITS } from '../../domain/chemistry/batchInput';
import { useInputError } from '../../hooks/useInputError';
import { FieldSection } from '../CombinationEditor/FieldSection';
import type { BatchForm } from './useBatchForm';

interface BatchTextFieldProps extends TextFieldProps {
  form: BatchForm;
  name: 'name' | 'developer' | 'dilution';
}

function BatchTextField({ form, name, ...props }: BatchTextFieldProps) {
  const translateInputError = useInputError();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      autoCorrect={false}
      value={field.value}
      error={translateInputError(fieldState.error?.message)}
      onChangeText={field.onChange}
      {...props}
    />
  );
}

export function BatchFields({ form }: { form: BatchForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldSection title={t('editor.sections.chemistry')}>
        <BatchTextField
          form={form}
          name="developer"
          label={t('chemistry.developer')}
          placeholder={t('editor.example', { value: 'XTOL' })}
        />
        <BatchTextField
          form={form}
          name="dilution"
          autoCapitalize="none"
          label={t('chemistry.dilution')}
          placeholder={t('editor.dilutionPlaceholder')}
        />
        <Controller
          control={form.control}
          name="volumeMl"
          render={({ field, fieldState }) => (
            <VolumeField
              label={t('chemistry.volume')}
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
            />
          )}
        />
      </FieldSection>
      <FieldSection
        title={t('chemistry.batch')}
        row={
          <Controller
            control={form.control}
            name="developedRollCount"
            render={({ field }) => (
              <StepperRow
                label={t('chemistry.developed.label')}
                description={t('chemistry.developed.description')}
                value={field.value}
                valueText={String(field.value)}
                min={0}
                max={BATCH_LIMITS.rollCount.max}
                onChange={field.onChange}
              />
            )}
          />
        }
      >
        <Controller
          control={form.control}
          name="mixedOn"
          render={({ field }) => (
            <DateField
              label={t('chemistry.mixedOn')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <BatchTextField
          form={form}
          name="name"
          maxLength={BATCH_LIMITS.nameLength}
          label={t('chemistry.name')}
        />
      </FieldSection>
    </>
  );
}
