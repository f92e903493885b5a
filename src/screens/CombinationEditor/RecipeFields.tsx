import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { DurationField } from '../../components/fields/DurationField';
import {
  NumberField,
  TemperatureField,
} from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { PickerRow } from '../../components/rows/PickerRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import type { Film } from '../../domain/catalogue';
import { FILM_FORMATS, PROCESSES } from '../../domain/combination';
import { formatDuration } from '../../domain/duration';
import { chooseFilm, chooseProcess } from '../../domain/editing/choices';
import { formatFilmName } from '../../domain/filmName';
import { isInReliableRange } from '../../domain/temperature';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEditingContext } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { FieldPair } from './FieldPair';
import { KitOffer } from './KitOffer';
import { ProductField } from './ProductField';
import type { CombinationFormState } from './useCombinationForm';
import { toTextProps, useField } from './useField';

const SECONDS_PER_HOUR = 3600;

/** The fields that say what is developed, in what, and for how long. */
export function RecipeFields({ form }: { form: CombinationFormState }) {
  const { t } = useTranslation();
  const { control, values, applyChanges } = form;
  const context = useAppSelector(selectEditingContext);
  const reference = useAppSelector(selectCatalogueReference);
  const [previousBoxIso, setPreviousBoxIso] = useState<number>();
  const format = useField(control, 'format');
  const compensation = useField(control, 'temperatureCompensated');
  const { baseSeconds, baseTempC, process } = values;

  function applyFilm(film: Film): void {
    const options = { ...context, reference, previousBoxIso };
    applyChanges(chooseFilm(values, film, options));
    setPreviousBoxIso(film.boxIso);
  }

  return (
    <>
      <ProductField
        label={t('editor.fields.film')}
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
          placeholder={t('editor.eiPlaceholder')}
          inputMode="numeric"
          {...useField(control, 'ei')}
        />
        <TextField
          label={t('editor.fields.manufacturer')}
          placeholder={t('editor.optional')}
          autoCapitalize="words"
          autoCorrect={false}
          {...toTextProps(useField(control, 'manufacturer'))}
        />
      </FieldPair>
      <ProductField
        label={t('editor.fields.developer')}
        products={reference.developers}
        formatProduct={developer => developer.name}
        onChoose={developer =>
          applyChanges({
            developer: developer.name,
            ...chooseProcess(values, developer.process, context),
          })
        }
        {...useField(control, 'developer')}
      />
      <FieldPair>
        <TextField
          label={t('editor.fields.dilution')}
          placeholder={t('editor.optional')}
          autoCapitalize="none"
          autoCorrect={false}
          {...toTextProps(useField(control, 'dilution'))}
        />
        <TemperatureField
          label={t('editor.fields.baseTempC')}
          hint={
            process === 'bw' &&
            baseTempC !== null &&
            !isInReliableRange(baseTempC)
              ? t('common.outsideReliableRange')
              : undefined
          }
          {...useField(control, 'baseTempC')}
        />
      </FieldPair>
      <DurationField
        label={t('editor.fields.baseSeconds')}
        hint={
          baseSeconds !== null && baseSeconds >= SECONDS_PER_HOUR
            ? formatDuration(baseSeconds)
            : undefined
        }
        {...useField(control, 'baseSeconds')}
      />
      <RowCard>
        <PickerRow
          label={t('editor.fields.format')}
          options={FILM_FORMATS.map(value => ({
            value,
            label: t(`common.formats.${value}`),
          }))}
          value={format.value}
          onChange={format.onChange}
        />
        <PickerRow
          label={t('editor.fields.process')}
          options={PROCESSES.map(value => ({
            value,
            label: t(`common.processes.${value}`),
          }))}
          value={process}
          onChange={value =>
            applyChanges(chooseProcess(values, value, context))
          }
        />
        {process === 'bw' && (
          <SwitchRow
            label={t('editor.compensation.label')}
            description={t('editor.compensation.description')}
            isOn={compensation.value}
            onChange={compensation.onChange}
          />
        )}
      </RowCard>
      <KitOffer form={form} />
    </>
  );
}
