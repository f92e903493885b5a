import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { TextField } from '../../components/fields/TextField';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { Section } from '../../components/Section';
import {
  AGITATION_MODES,
  buildFirstEvent,
  expandInterval,
  type SchemeValues,
} from '../../domain/editing/schemeForm';
import type { SchemeInput } from '../../domain/editing/schemeInput';
import { toTextProps, useField } from '../CombinationEditor/useField';
import { EventList } from './EventList';
import { IntervalFields } from './IntervalFields';
import { PresetChips } from './PresetChips';

interface SchemeFieldsProps {
  form: UseFormReturn<SchemeValues, unknown, SchemeInput>;
  values: SchemeValues;
}

export function SchemeFields({ form, values }: SchemeFieldsProps) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  const { control } = form;

  function applyChanges(changes: Partial<SchemeValues>): void {
    form.reset(
      { ...values, ...changes },
      { keepDefaultValues: true, keepTouched: true },
    );
    form.trigger();
  }

  function applyPreset(preset: SchemeValues): void {
    const previousValues = { ...values };
    applyChanges(preset);
    // Custom events take long to type again.
    if (previousValues.customEvents.length > 0) {
      showUndoToast(t('schemes.presetApplied'), () =>
        applyChanges(previousValues),
      );
    }
  }

  function selectMode(mode: SchemeValues['mode']): void {
    const needsFirstEvent =
      mode === 'custom' && values.customEvents.length === 0;
    applyChanges({
      mode,
      ...(needsFirstEvent && { customEvents: [buildFirstEvent(values)] }),
    });
  }

  return (
    <>
      <TextField
        label={t('schemes.name')}
        placeholder={t('schemes.namePlaceholder')}
        {...toTextProps(useField(control, 'name'))}
      />
      <Section title={t('schemes.presets')}>
        <PresetChips name={values.name} onChoose={applyPreset} />
      </Section>
      <Section title={t('schemes.pattern')}>
        <SegmentedControl
          label={t('schemes.pattern')}
          options={AGITATION_MODES.map(value => ({
            value,
            label: t(`schemes.modes.${value}`),
          }))}
          value={values.mode}
          onChange={selectMode}
        />
        {values.mode === 'interval' && (
          <IntervalFields
            control={control}
            onExpand={() =>
              applyChanges({
                mode: 'custom',
                customEvents: expandInterval(values),
              })
            }
          />
        )}
        {values.mode === 'continuous' && (
          <Card>
            <AppText color="secondaryText">
              {t('schemes.continuousNote')}
            </AppText>
          </Card>
        )}
        {values.mode === 'custom' && <EventList control={control} />}
      </Section>
    </>
  );
}
