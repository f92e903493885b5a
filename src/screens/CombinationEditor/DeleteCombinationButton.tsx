import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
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
  const combination = useAppSelector(state =>
    selectOwnCombination(state, combinationId),
  );

  async function restoreRecord(record: Combination): Promise<void> {
    try {
      await dispatch(restoreCombination(record));
    } catch {
      showToast({
        isError: true,
        message: t('common.storage.saveFailed'),
        action: {
          label: t('common.retry'),
          onPress: () => restoreRecord(record),
        },
      });
    }
  }

  async function deleteRecord(record: Combination): Promise<void> {
    setIsDeleting(true);
    try {
      await dispatch(deleteCombination(record));
    } catch {
      setIsDeleting(false);
      showToast({ isError: true, message: t('common.storage.saveFailed') });
      return;
    }
    navigation.goBack();
    showToast({
      message: t('editor.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreRecord(record) },
    });
  }

  return (
    combination && (
      <Button
        variant="plainDestructive"
        icon={Trash2}
        label={t('common.delete')}
        isBusy={isDeleting}
        onPress={() => deleteRecord(combination)}
      />
    )
  );
}
