import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import {
  findVariationErrors,
  recomputeVariations,
} from '../../domain/editing/variations';
import { createId } from '../../services/ids';
import { AddRow } from './AddRow';
import type { CombinationFormState } from './useCombinationForm';
import { useEditableList } from './useEditableList';
import { useField } from './useField';
import { VariationRow } from './VariationRow';

export const VariationList = memo(function VariationListContent({
  control,
}: Pick<CombinationFormState, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, 'variations');
  const [process, temperatureCompensated, baseSeconds, baseTempC] = useWatch({
    control,
    name: ['process', 'temperatureCompensated', 'baseSeconds', 'baseTempC'],
  });
  const base = { process, temperatureCompensated, baseSeconds, baseTempC };
  const variations = recomputeVariations(base, value);
  const list = useEditableList(variations, onChange);
  const isFull = variations.length >= INPUT_LIMITS.variations.max;

  return (
    <Section
      title={t('editor.fields.variations')}
      footnote={
        isFull
          ? t('editor.limits.items', { max: INPUT_LIMITS.variations.max })
          : variations.length === 0
            ? t('editor.variations.empty')
            : undefined
      }
    >
      <RowCard>
        {variations.map(variation => (
          <VariationRow
            key={variation.id}
            base={base}
            variation={variation}
            errors={findVariationErrors(base, variations, variation)}
            isExpanded={variation.id === list.expandedId}
            onToggle={() => list.toggleItem(variation)}
            onChange={list.replaceItem}
            onRemove={() =>
              list.removeItem(variation, t('editor.variations.removed'))
            }
          />
        ))}
        <AddRow
          label={t('editor.variations.add')}
          disabled={isFull}
          onPress={() =>
            list.addItem({
              id: createId(),
              tempC: null,
              seconds: null,
              computed: false,
            })
          }
        />
      </RowCard>
    </Section>
  );
});
