import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlays/toast';
import { extractAttribution } from '../../domain/curation/catalogueRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import {
  duplicateCatalogueEdit,
  saveCatalogueEdit,
} from '../../redux/curation/catalogueAdminThunks';
import type { CombinationEdit } from '../../redux/editor/combinationThunks';
import { hasErrorCode } from '../../services/api/apiError';
import { describeError } from '../../services/api/describeError';
import { createId } from '../../services/ids';
import { CombinationForm } from '../CombinationEditor/CombinationForm';
import { MissingRecord } from '../CombinationEditor/MissingRecord';
import { useInitialValues } from '../CombinationEditor/useInitialValues';
import { AttributionFields } from './AttributionFields';
import { RetireButton } from './RetireButton';

/** The combination editor, saving to the catalogue on the server. */
export function CatalogueEditor({
  navigation,
  route,
}: StackScreenProps<'CombinationEditor'>) {
  const { combinationId } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(() => combinationId ?? createId());
  const stored = useAppSelector(state =>
    combinationId ? state.catalogue.recordsById[id] : undefined,
  );
  // A refresh may change or remove the record while the form is open.
  const [initialRecord] = useState(stored);
  const initialValues = useInitialValues(route.params, stored, {
    attribution: extractAttribution(stored),
    caution: stored?.publication?.caution ?? '',
  });
  // Once the catalogue refuses the edit, Save becomes "Duplicate to mine".
  const [isRefused, setIsRefused] = useState(false);

  async function publishEdit(edit: CombinationEdit): Promise<string> {
    try {
      await dispatch(saveCatalogueEdit(id, edit, { isNew: !combinationId }));
      return id;
    } catch (error) {
      setIsRefused(
        hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'not_found'),
      );
      throw error;
    }
  }

  function showSavedRecord(savedId: string): void {
    if (isRefused) {
      showToast({ message: t('editor.duplicate.done') });
      navigation.replace('Detail', { combinationId: savedId });
    } else {
      showToast({ message: t('curation.editor.saved') });
      navigation.goBack();
    }
  }

  /** Also closes the record's Detail, if the editor was opened from there. */
  function leaveRetiredRecord(): void {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'Detail' ? 2 : 1);
  }

  if (!initialValues) {
    return <MissingRecord />;
  }
  return (
    <CombinationForm
      title={t(
        combinationId
          ? 'curation.editor.editTitle'
          : 'curation.editor.newTitle',
      )}
      initialValues={initialValues}
      subject={{ combinationId, target: 'catalogue' }}
      saveLabel={t(
        isRefused ? 'editor.duplicate.action' : 'curation.editor.save',
      )}
      onSave={edit =>
        isRefused
          ? dispatch(duplicateCatalogueEdit(id, edit))
          : publishEdit(edit)
      }
      onSaved={showSavedRecord}
      describeSaveError={error => describeError(error, t)}
      renderExtraFields={(form, releaseForm) => (
        <>
          <AttributionFields
            form={form}
            sourceId={initialRecord?.publication?.sourceId}
          />
          {initialRecord && (
            <RetireButton
              record={initialRecord}
              onRetired={() => {
                releaseForm();
                leaveRetiredRecord();
              }}
            />
          )}
        </>
      )}
    />
  );
}
