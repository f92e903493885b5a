import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { removePhoto } from '../../redux/photos/photoThunks';
import type { PhotoReference } from '../../services/api/photoApi';

export function RemovePhotoDialog({
  onClose,
  ...reference
}: PhotoReference & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sendRequest, isBusy, errorMessage } = useRequest(async () => {
    await dispatch(removePhoto(reference));
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('photos.remove.title')}
      message={t('photos.remove.message')}
      confirmLabel={t('photos.remove.confirm')}
      isBusy={isBusy}
      onConfirm={sendRequest}
      onClose={onClose}
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}
