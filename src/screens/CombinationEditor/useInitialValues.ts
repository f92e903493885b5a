import { useState } from 'react';
import type { Combination } from '../../domain/combination';
import type { CombinationValues } from '../../domain/editing/combinationInput';
import { extractCombinationValues } from '../../domain/editing/combinationValues';
import { fillCombinationDefaults } from '../../domain/editing/createCombination';
import { parseQueryFields } from '../../domain/editing/parseQueryFields';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootStackParamList } from '../../navigation/routes';
import { selectEditingContext } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

/**
 * Returns the values that the form opened with, even after sync has changed or
 * deleted `stored`. Returns undefined when `combinationId` names no record.
 */
export function useInitialValues(
  { combinationId, query = '' }: RootStackParamList['CombinationEditor'] = {},
  stored: Combination | undefined,
  extraValues?: Partial<CombinationValues>,
): CombinationValues | undefined {
  const context = useAppSelector(selectEditingContext);
  const reference = useAppSelector(selectCatalogueReference);
  const [initialValues] = useState(() => {
    const values =
      combinationId === undefined
        ? fillCombinationDefaults(parseQueryFields(query, reference), context)
        : stored && extractCombinationValues(stored, context);
    return values && { ...values, ...extraValues };
  });
  return initialValues;
}
