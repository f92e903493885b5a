import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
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

  function showFailure() {
    showToast({ message: t('common.storage.saveFailed'), isError: true });
  }

  async function save() {
    await dispatch(saveToLibrary(combination));
    showToast({ message: t('detail.saved') });
  }

  async function remove() {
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
      onPress={() => (isSaved ? remove() : save()).catch(showFailure)}
    />
  );
}
