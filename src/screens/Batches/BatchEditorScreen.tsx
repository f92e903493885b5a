import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/overlays/DiscardGuard';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import { type Batch, isBatchUsableFor } from '../../domain/chemistry/batch';
import type { BatchInput } from '../../domain/chemistry/batchInput';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import {
  deleteBatch,
  saveBatchInput,
  storeBatches,
} from '../../redux/batches/batchThunks';
import { chooseBatch } from '../../redux/setup/setupThunks';
import { selectBatchesById } from '../../redux/slices/batchesSlice';
import { createId } from '../../services/ids';
import { EditorFrame } from '../CombinationEditor/EditorFrame';
import { BatchFields } from './BatchFields';
import { ChemistryChoice } from './ChemistryChoice';
import { describeBatchBlocker } from './describeBatchBlocker';
import { RuleSection } from './RuleSection';
import { useBatchForm } from './useBatchForm';

export function BatchEditorScreen({
  route,
  navigation,
}: StackScreenProps<'BatchEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { batchId, developer = '', dilution = 'stock' } = route.params ?? {};
  const batch = useAppSelector(state =>
    batchId === undefined ? undefined : selectBatchesById(state)[batchId],
  );
  const { form, initialValues } = useBatchForm(batch, { developer, dilution });
  const values = form.watch();
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function leaveAfter(write: () => Promise<void>) {
    try {
      await write();
      allowLeaving();
      navigation.goBack();
    } catch {
      setHasWriteFailed(true);
    }
  }

  async function saveBatch(input: BatchInput) {
    const saved = await dispatch(
      saveBatchInput(
        batchId ?? createId(),
        input,
        initialValues.developedRollCount,
      ),
    );
    // Only Timer setup passes a developer: the new batch is meant for its run.
    if (isBatchUsableFor(saved, { developer, dilution })) {
      dispatch(chooseBatch(saved));
    }
  }

  async function deleteWithUndo(deleted: Batch) {
    await dispatch(deleteBatch(deleted.id));
    showToast({
      message: t('chemistry.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          dispatch(storeBatches([deleted])).catch(error =>
            showErrorToast(error, t),
          ),
      },
    });
  }

  return (
    <EditorFrame
      title={t(batchId ? 'chemistry.editBatch' : 'chemistry.newBatch')}
      blocker={describeBatchBlocker(t, values)}
      saveError={hasWriteFailed ? t('common.storage.saveFailed') : undefined}
      isSaving={isSubmitting}
      onSave={form.handleSubmit(input => leaveAfter(() => saveBatch(input)))}
    >
      {batchId === undefined && developer === '' && (
        <ChemistryChoice form={form} />
      )}
      <BatchFields form={form} />
      {(values.developer !== '' || values.ownRule !== null) && (
        <RuleSection form={form} />
      )}
      {batch && (
        <Button
          variant="plainDestructive"
          icon={Trash2}
          label={t('chemistry.delete')}
          onPress={() => leaveAfter(() => deleteWithUndo(batch))}
        />
      )}
      {discardDialog}
    </EditorFrame>
  );
}
