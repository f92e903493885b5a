import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { PickerRow } from '../../components/rows/PickerRow';
import type { Film } from '../../domain/catalogue';
import { FILM_FORMATS } from '../../domain/combination';
import { chooseFilm } from '../../domain/editing/choices';
import { formatFilmName } from '../../domain/filmName';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEditingContext } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { FieldPair } from './FieldPair';
import { FieldSection } from './FieldSection';
import { ProductField } from './ProductField';
import type { FormHandles } from './useCombinationForm';
import { toTextProps, useField } from './useField';

export const FilmSection = memo(function FilmSectionContent({
  control,
  getValues,
  applyChanges,
}: FormHandles) {
  const { t } = useTranslation();
  const context = useAppSelector(selectEditingContext);
  const reference = useAppSelector(selectCatalogueReference);
  const [previousBoxIso, setPreviousBoxIso] = useState<number>();
  const format = useField(control, 'format');
  const ei = useField(control, 'ei');

  function applyFilm(film: Film): void {
    const options = { ...context, reference, previousBoxIso };
    applyChanges(chooseFilm(getValues(), film, options));
    setPreviousBoxIso(film.boxIso);
  }

  return (
    <FieldSection
      title={t('editor.sections.film')}
      row={
        <PickerRow
          label={t('editor.fields.format')}
          options={FILM_FORMATS.map(value => ({
            value,
            label: t(`common.formats.${value}`),
          }))}
          value={format.value}
          onChange={format.onChange}
        />
      }
    >
      <ProductField
        label={t('editor.fields.film')}
        placeholder={t('editor.example', { value: 'HP5 Plus' })}
        products={reference.films}
        formatProduct={({ manufacturer, name }) =>
          formatFilmName({ manufacturer, film: name })
        }
        onChoose={applyFilm}
        {...useField(control, 'film')}
      />
      <FieldPair>
        <NumberField
          label={t('editor.fields.ei')}
          placeholder={t('editor.example', { value: 400 })}
          hint={ei.value === null ? t('editor.eiHint') : undefined}
          inputMode="numeric"
          {...ei}
        />
        <TextField
          label={t('editor.fields.manufacturer')}
          placeholder={t('editor.optional')}
          autoCapitalize="words"
          autoCorrect={false}
          {...toTextProps(useField(control, 'manufacturer'))}
        />
      </FieldPair>
    </FieldSection>
  );
});
