import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { LoadingRows } from '../../components/LoadingRows';
import { ScrollScreen } from '../../components/Screen';
import { extractCombinationValues } from '../../domain/editing/combinationValues';
import { fillCombinationDefaults } from '../../domain/editing/createCombination';
import { parseQuery } from '../../domain/editing/parseQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { saveCombinationEdit } from '../../redux/editor/combinationThunks';
import {
  selectEditingContext,
  selectOwnCombination,
} from '../../redux/editor/selectors';
import {
  selectCatalogueReference,
  selectCatalogueStatus,
} from '../../redux/slices/catalogueSlice';
import { createId } from '../../services/ids';
import { CombinationForm } from './CombinationForm';

type Props = StackScreenProps<'CombinationEditor'>;

function PersonalEditor({ navigation, route }: Props) {
  const { combinationId, query = '' } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectEditingContext);
  const reference = useAppSelector(selectCatalogueReference);
  const stored = useAppSelector(state =>
    selectOwnCombination(state, combinationId),
  );
  const [id] = useState(() => combinationId ?? createId());
  // Sync may change or delete the record while the form is open.
  const [initialValues] = useState(() =>
    combinationId === undefined
      ? fillCombinationDefaults(parseQuery(query, reference), context)
      : stored && extractCombinationValues(stored, context),
  );

  if (!initialValues) {
    return (
      <ScrollScreen header={<StackHeader title={t('editor.editTitle')} />}>
        <EmptyState
          icon={SearchX}
          title={t('editor.notFoundTitle')}
          message={t('editor.notFoundMessage')}
        />
      </ScrollScreen>
    );
  }
  return (
    <CombinationForm
      title={t(combinationId ? 'editor.editTitle' : 'editor.newTitle')}
      initialValues={initialValues}
      subject={{ combinationId }}
      onSave={edit => dispatch(saveCombinationEdit(id, edit))}
      onSaved={() => navigation.popTo('Detail', { combinationId: id })}
      describeSaveError={() => t('common.storage.saveFailed')}
    />
  );
}

export function CombinationEditorScreen(props: Props) {
  const { t } = useTranslation();
  const isCatalogueLoading =
    useAppSelector(selectCatalogueStatus) === 'loading';
  // The query is read with the catalogue's names.
  return props.route.params?.query && isCatalogueLoading ? (
    <ScrollScreen header={<StackHeader title={t('editor.newTitle')} />}>
      <LoadingRows />
    </ScrollScreen>
  ) : (
    <PersonalEditor {...props} />
  );
}
