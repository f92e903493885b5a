import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../../components/combination/CatalogueGate';
import { ScrollScreen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { saveCombinationEdit } from '../../redux/editor/combinationThunks';
import { selectOwnCombination } from '../../redux/editor/selectors';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';
import { createId } from '../../services/ids';
import { CatalogueEditor } from '../Curation/CatalogueEditor';
import { CombinationForm } from './CombinationForm';
import { EditorHeader } from './EditorHeader';
import { MissingRecord } from './MissingRecord';
import { useInitialValues } from './useInitialValues';

type Props = StackScreenProps<'CombinationEditor'>;

function PersonalEditor({ navigation, route }: Props) {
  const { combinationId } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state =>
    selectOwnCombination(state, combinationId),
  );
  const [id] = useState(() => combinationId ?? createId());
  const initialValues = useInitialValues(route.params, stored);

  if (!initialValues) {
    return <MissingRecord />;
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
  const { combinationId, query, target } = props.route.params ?? {};
  const catalogueStatus = useAppSelector(selectCatalogueStatus);
  const isWaitingForCatalogue =
    target === 'catalogue'
      ? catalogueStatus !== 'ready'
      : // The query is read with the catalogue's names.
        Boolean(query) && catalogueStatus === 'loading';

  if (isWaitingForCatalogue) {
    const title = t(combinationId ? 'editor.editTitle' : 'editor.newTitle');
    return (
      <ScrollScreen header={<EditorHeader title={title} />}>
        <CatalogueGate />
      </ScrollScreen>
    );
  }
  return target === 'catalogue' ? (
    <CatalogueEditor {...props} />
  ) : (
    <PersonalEditor {...props} />
  );
}
