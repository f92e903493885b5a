import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  removeFromLibrary,
  saveToLibrary,
} from '../../redux/library/libraryThunks';
import { selectIsSaved } from '../../redux/library/selectors';

/** Renders nothing for the user's own record, which is always in Library. */
export function SaveButton({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => selectIsSaved(state, combination.id));

  const showFailure = (error: unknown) => showErrorToast(error, t);

  async function saveCopy() {
    await dispatch(saveToLibrary(combination));
    showToast({ message: t('detail.saved') });
  }

  async function removeCopy() {
    const undoRemoval = await dispatch(removeFromLibrary(combination.id));
    showToast({
      message: t('detail.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => undoRemoval().catch(showFailure),
      },
    });
  }

  if (combination.source === 'mine') {
    return null;
  }
  return (
    <IconButton
      icon={Bookmark}
      variant="hero"
      isIconFilled={isSaved}
      label={t(isSaved ? 'detail.remove' : 'detail.save')}
      onPress={() => (isSaved ? removeCopy() : saveCopy()).catch(showFailure)}
    />
  );
}
