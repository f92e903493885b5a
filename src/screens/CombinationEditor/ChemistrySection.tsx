import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { PickerRow } from '../../components/rows/PickerRow';
import { PROCESSES } from '../../domain/combination';
import { chooseProcess } from '../../domain/editing/choices';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEditingContext } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { FieldSection } from './FieldSection';
import { ProductField } from './ProductField';
import type { FormHandles } from './useCombinationForm';
import { toTextProps, useField } from './useField';

const EXAMPLE_DEVELOPERS = { bw: 'ID-11', c41: 'Flexicolor', e6: 'Colortec' };

export const ChemistrySection = memo(function ChemistrySectionContent({
  control,
  getValues,
  applyChanges,
}: FormHandles) {
  const { t } = useTranslation();
  const process = useWatch({ control, name: 'process' });
  const context = useAppSelector(selectEditingContext);
  const { developers } = useAppSelector(selectCatalogueReference);

  return (
    <FieldSection
      title={t('editor.sections.chemistry')}
      row={
        <PickerRow
          label={t('editor.fields.process')}
          options={PROCESSES.map(value => ({
            value,
            label: t(`common.processes.${value}`),
          }))}
          value={process}
          onChange={choice =>
            applyChanges(chooseProcess(getValues(), choice, context))
          }
        />
      }
    >
      <ProductField
        label={t('editor.fields.developer')}
        placeholder={t('editor.example', {
          value: EXAMPLE_DEVELOPERS[process],
        })}
        products={developers}
        formatProduct={developer => developer.name}
        onChoose={developer =>
          applyChanges({
            developer: developer.name,
            ...chooseProcess(getValues(), developer.process, context),
          })
        }
        {...useField(control, 'developer')}
      />
      <TextField
        label={t('editor.fields.dilution')}
        placeholder={t('editor.dilutionPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        {...toTextProps(useField(control, 'dilution'))}
      />
    </FieldSection>
  );
});
