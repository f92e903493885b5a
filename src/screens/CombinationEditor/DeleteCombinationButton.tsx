import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  deleteCombination,
  restoreCombination,
} from '../../redux/editor/combinationThunks';
import { selectOwnCombination } from '../../redux/editor/selectors';

/** Deletes with Undo and leaves Detail. Only the user's own record has one. */
export function DeleteCombinationButton({
  combinationId,
}: {
  combinationId: string;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const combination = useAppSelector(state =>
    selectOwnCombination(state, combinationId),
  );

  async function restoreRecord(record: Combination): Promise<void> {
    try {
      await dispatch(restoreCombination(record));
    } catch (error) {
      showErrorToast(error, t, () => restoreRecord(record));
    }
  }

  async function deleteRecord(record: Combination): Promise<void> {
    setIsConfirming(false);
    setIsDeleting(true);
    try {
      await dispatch(deleteCombination(record));
    } catch (error) {
      setIsDeleting(false);
      showErrorToast(error, t);
      return;
    }
    navigation.goBack();
    showToast({
      message: t('editor.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreRecord(record) },
    });
  }

  if (!combination) {
    return null;
  }
  // The server removes the photos at once, so Undo cannot bring them back.
  const hasPhotos = Boolean(combination.photos?.length);
  return (
    <>
      <Button
        variant="plainDestructive"
        icon={Trash2}
        label={t('common.delete')}
        isBusy={isDeleting}
        onPress={() =>
          hasPhotos ? setIsConfirming(true) : deleteRecord(combination)
        }
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('photos.deleteRecord.title')}
          message={t('photos.deleteRecord.message')}
          confirmLabel={t('photos.deleteRecord.confirm')}
          onConfirm={() => deleteRecord(combination)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
