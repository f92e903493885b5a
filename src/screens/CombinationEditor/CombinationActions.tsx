import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { RootStackParamList } from '../../navigation/routes';
import { duplicateToMine } from '../../redux/editor/combinationThunks';
import { selectOwnCombination } from '../../redux/editor/selectors';
import { selectIsCurator } from '../../redux/slices/accountSlice';

/** Saves a copy, shows its Detail and then calls `onDuplicated`. */
function useDuplication(
  combination: Combination,
  handlers: {
    onDuplicated: (copyId: string) => void;
    onFailed: (error: unknown) => void;
  },
) {
  const dispatch = useAppDispatch();
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const [isBusy, setIsBusy] = useState(false);

  async function duplicate(): Promise<void> {
    setIsBusy(true);
    try {
      const combinationId = await dispatch(duplicateToMine(combination));
      navigation.push('Detail', { combinationId });
      handlers.onDuplicated(combinationId);
    } catch (error) {
      handlers.onFailed(error);
    } finally {
      setIsBusy(false);
    }
  }
  return { isBusy, duplicate };
}

interface CombinationProps {
  combination: Combination;
}

/** Offers an editable copy of a read-only record, and opens it in the editor. */
function DuplicatePrompt({
  combination,
  onClose,
}: CombinationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);
  const { isBusy, duplicate } = useDuplication(combination, {
    onDuplicated(combinationId) {
      onClose();
      navigation.navigate('CombinationEditor', { combinationId });
    },
    onFailed: () => setHasFailed(true),
  });
  return (
    <ConfirmDialog
      title={t('editor.duplicate.promptTitle')}
      message={t(
        combination.source === 'catalogue'
          ? 'editor.duplicate.catalogueMessage'
          : 'editor.duplicate.communityMessage',
      )}
      confirmLabel={t('editor.duplicate.action')}
      isBusy={isBusy}
      onConfirm={duplicate}
      onClose={onClose}
    >
      {hasFailed && (
        <Banner tone="error" message={t('common.storage.saveFailed')} />
      )}
    </ConfirmDialog>
  );
}

/** Duplicate and Edit, for Detail's hero header. */
export function CombinationActions({ combination }: CombinationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAppSelector(
    state => selectOwnCombination(state, combination.id) !== undefined,
  );
  const isCurated = useAppSelector(
    state =>
      selectIsCurator(state) && combination.id in state.catalogue.recordsById,
  );
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { isBusy, duplicate } = useDuplication(combination, {
    onDuplicated: () => showToast({ message: t('editor.duplicate.done') }),
    onFailed: error => showErrorToast(error, t),
  });

  function edit(): void {
    if (isOwn || isCurated) {
      navigation.navigate('CombinationEditor', {
        combinationId: combination.id,
        target: isCurated ? 'catalogue' : undefined,
      });
    } else {
      setIsPromptOpen(true);
    }
  }

  return (
    <>
      <IconButton
        icon={Copy}
        variant="hero"
        label={t('editor.duplicate.action')}
        disabled={isBusy}
        onPress={duplicate}
      />
      <IconButton
        icon={Pencil}
        variant="hero"
        label={t('common.edit')}
        onPress={edit}
      />
      {isPromptOpen && (
        <DuplicatePrompt
          combination={combination}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
