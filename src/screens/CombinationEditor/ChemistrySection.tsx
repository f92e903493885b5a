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
import type { CombinationFormState } from './useCombinationForm';
import { toTextProps, useField } from './useField';

const EXAMPLE_DEVELOPERS = { bw: 'ID-11', c41: 'Flexicolor', e6: 'Colortec' };

export function ChemistrySection({ form }: { form: CombinationFormState }) {
  const { t } = useTranslation();
  const { control, values, applyChanges } = form;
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
          value={values.process}
          onChange={process =>
            applyChanges(chooseProcess(values, process, context))
          }
        />
      }
    >
      <ProductField
        label={t('editor.fields.developer')}
        placeholder={t('editor.example', {
          value: EXAMPLE_DEVELOPERS[values.process],
        })}
        products={developers}
        formatProduct={developer => developer.name}
        onChoose={developer =>
          applyChanges({
            developer: developer.name,
            ...chooseProcess(values, developer.process, context),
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
}
