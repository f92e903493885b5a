import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DurationField } from '../../components/fields/DurationField';
import { TemperatureField } from '../../components/fields/NumberField';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { formatDuration } from '../../domain/duration';
import { isInReliableRange } from '../../domain/temperature';
import { FieldSection } from './FieldSection';
import type { CombinationFormState } from './useCombinationForm';
import { useField } from './useField';

export const TimeSection = memo(function TimeSectionContent({
  control,
}: Pick<CombinationFormState, 'control'>) {
  const { t } = useTranslation();
  const [baseSeconds, baseTempC, process] = useWatch({
    control,
    name: ['baseSeconds', 'baseTempC', 'process'],
  });
  const compensation = useField(control, 'temperatureCompensated');
  const isUnreliable =
    process === 'bw' && baseTempC !== null && !isInReliableRange(baseTempC);

  return (
    <FieldSection
      title={t('editor.sections.time')}
      action={
        // Shows how the two inputs were read: 75 min is 1:15:00.
        baseSeconds !== null && (
          <AppText variant="control" style={styles.time}>
            {formatDuration(baseSeconds)}
          </AppText>
        )
      }
      row={
        process === 'bw' && (
          <SwitchRow
            label={t('editor.compensation.label')}
            description={t('editor.compensation.description')}
            isOn={compensation.value}
            onChange={compensation.onChange}
          />
        )
      }
    >
      <DurationField
        label={t('editor.fields.baseSeconds')}
        {...useField(control, 'baseSeconds')}
      />
      <TemperatureField
        label={t('editor.fields.baseTempC')}
        hint={isUnreliable ? t('common.outsideReliableRange') : undefined}
        {...useField(control, 'baseTempC')}
      />
    </FieldSection>
  );
});

const styles = StyleSheet.create({ time: { paddingRight: 4 } });
