import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DurationField } from '../../components/fields/DurationField';
import { Sheet } from '../../components/overlays/Sheet';
import { defaultStepTimesSchema } from '../../domain/preferences';
import { useInputError } from '../../hooks/useInputError';
import { usePreference } from '../../hooks/usePreference';

export const DEFAULT_STEP_FIELDS = [
  { key: 'stopSeconds', name: 'Stop' },
  { key: 'fixSeconds', name: 'Fix' },
  { key: 'washSeconds', name: 'Wash' },
] as const;

export function DefaultStepsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const translateInputError = useInputError();
  const [defaultSteps, setDefaultSteps] = usePreference('defaultSteps');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: defaultSteps,
    mode: 'onChange',
    resolver: zodResolver(defaultStepTimesSchema),
  });

  const saveSteps = handleSubmit(times => {
    setDefaultSteps(times);
    onClose();
  });

  return (
    <Sheet
      title={t('settings.developing.defaultSteps')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!formState.isValid}
          onPress={saveSteps}
        />
      }
    >
      <AppText color="secondaryText">
        {t('settings.developing.defaultStepsDescription')}
      </AppText>
      {DEFAULT_STEP_FIELDS.map(({ key, name }) => (
        <Controller
          key={key}
          name={key}
          control={control}
          render={({ field, fieldState }) => (
            <DurationField
              label={t(`common.stepNames.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && translateInputError('stepSeconds')}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
