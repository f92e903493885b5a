import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { FieldSection } from '../CombinationEditor/FieldSection';
import type { CombinationFormState } from '../CombinationEditor/useCombinationForm';
import { toTextProps, useField } from '../CombinationEditor/useField';

interface AttributionFieldsProps {
  form: CombinationFormState;
  /** The document that the record's base time was taken from. */
  sourceId?: string;
}

export function AttributionFields({ form, sourceId }: AttributionFieldsProps) {
  const { t } = useTranslation();
  const citation = useField(form.control, 'attribution.citation');
  const byManufacturer = useField(form.control, 'attribution.byManufacturer');
  const caution = useField(form.control, 'caution');
  const source = useAppSelector(selectCatalogueReference).sources.find(
    ({ id }) => id === sourceId,
  );
  return (
    <FieldSection
      title={t('detail.source.title')}
      row={
        <SwitchRow
          label={t('curation.editor.byManufacturer')}
          description={t('curation.editor.byManufacturerHint')}
          isOn={byManufacturer.value ?? false}
          onChange={byManufacturer.onChange}
        />
      }
    >
      <TextField
        label={t('editor.fields.attribution')}
        placeholder={t('curation.editor.citationPlaceholder')}
        hint={
          source
            ? t('curation.editor.documentHint', {
                document: `${source.publisher}, ${source.title}`,
              })
            : t('curation.editor.citationHint')
        }
        {...toTextProps(citation)}
      />
      <TextField
        multiline
        label={t('editor.fields.caution')}
        placeholder={t('editor.optional')}
        hint={t('curation.editor.cautionHint')}
        {...toTextProps(caution)}
      />
    </FieldSection>
  );
}
