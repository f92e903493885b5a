import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DurationField } from '../../components/fields/DurationField';
import { TemperatureField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { PickerRow } from '../../components/rows/PickerRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { STEP_KINDS } from '../../domain/combination';
import { chooseStepKind } from '../../domain/editing/choices';
import type { StepValues } from '../../domain/editing/combinationInput';
import { isWithinLimit } from '../../domain/editing/limits';
import { stepInputSchema } from '../../domain/editing/stepInput';
import { useInputError } from '../../hooks/useInputError';
import { translateStepName } from '../../i18n/labels';
import { SchemePicker } from '../Schemes/SchemePicker';

/** A record keeps its one develop step, so no other step can take that kind. */
const SELECTABLE_KINDS = STEP_KINDS.filter(kind => kind !== 'develop');

export interface StepFieldsProps {
  step: StepValues;
  /** The step's time, which is the base time for the develop step. */
  seconds: number | null;
  isCatalogueOnly: boolean;
  onChange: (step: StepValues) => void;
}

export function StepFields({
  step,
  seconds,
  isCatalogueOnly,
  onChange,
}: StepFieldsProps) {
  const { t } = useTranslation();
  const translateInputError = useInputError();
  // Text that is being typed must not turn into its translation.
  const [typedName, setTypedName] = useState<string>();
  const isDevelop = step.kind === 'develop';
  const issues = stepInputSchema.safeParse(step).error?.issues ?? [];
  const findIssue = (name: keyof StepValues) =>
    issues.find(({ path }) => path[0] === name)?.message;

  /** The collapsed row reports the fields that are still empty. */
  function getError(name: keyof StepValues): string | undefined {
    return step[name] === null || step[name] === ''
      ? undefined
      : translateInputError(findIssue(name));
  }

  return (
    <>
      {!isDevelop && (
        <PickerRow
          label={t('editor.steps.kind')}
          options={SELECTABLE_KINDS.map(value => ({
            value,
            label: t(`editor.stepKinds.${value}`),
          }))}
          value={step.kind}
          onChange={kind => onChange(chooseStepKind(step, kind))}
        />
      )}
      <TextField
        label={t('editor.steps.name')}
        placeholder={t('editor.steps.namePlaceholder')}
        value={
          step.name === typedName ? typedName : translateStepName(t, step.name)
        }
        error={getError('name')}
        onChangeText={name => {
          setTypedName(name);
          onChange({ ...step, name });
        }}
      />
      {isDevelop ? (
        <AppText variant="caption" color="secondaryText">
          {t('editor.steps.developNote')}
        </AppText>
      ) : (
        <>
          <DurationField
            label={t('editor.steps.time')}
            value={step.seconds}
            error={getError('seconds')}
            onChange={value => onChange({ ...step, seconds: value })}
          />
          <TemperatureField
            label={t('editor.steps.temperature')}
            placeholder={t('editor.optional')}
            value={step.tempC ?? null}
            error={translateInputError(findIssue('tempC'))}
            onChange={tempC =>
              onChange({ ...step, tempC, tempCMax: undefined })
            }
            onClear={() =>
              onChange({ ...step, tempC: undefined, tempCMax: undefined })
            }
          />
        </>
      )}
      <TextField
        label={t('editor.steps.note')}
        placeholder={t('editor.optional')}
        value={step.note ?? ''}
        error={getError('note')}
        onChangeText={note => onChange({ ...step, note: note || undefined })}
      />
      <View>
        <SwitchRow
          label={t('editor.steps.useAgitation')}
          isOn={step.useAgitation}
          onChange={useAgitation => onChange({ ...step, useAgitation })}
        />
        {step.useAgitation && (
          <SchemePicker
            canInherit
            schemeId={step.agitationSchemeId}
            previewSeconds={
              seconds !== null && isWithinLimit('stepSeconds', seconds)
                ? seconds
                : undefined
            }
            isCatalogueOnly={isCatalogueOnly}
            onChange={agitationSchemeId =>
              onChange({ ...step, agitationSchemeId })
            }
          />
        )}
      </View>
    </>
  );
}
