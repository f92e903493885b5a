import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/toast';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { deleteAccount } from '../../redux/account/accountThunks';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [shouldEraseLocal, setShouldEraseLocal] = useState(false);
  const deletion = useRequest(async () => {
    const { isPhoneUpdated } = await dispatch(
      deleteAccount({ shouldEraseLocal }),
    );
    showToast(
      isPhoneUpdated
        ? { message: t('account.delete.done') }
        : { message: t('account.delete.phoneUnchanged'), isError: true },
    );
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t(
        shouldEraseLocal ? 'account.delete.andErase' : 'account.delete.action',
      )}
      isBusy={deletion.isBusy}
      onConfirm={() => deletion.sendRequest()}
      onClose={onClose}
    >
      <SwitchRow
        label={t('account.delete.eraseLocal')}
        description={t(
          shouldEraseLocal
            ? 'account.delete.eraseLocalOn'
            : 'account.delete.eraseLocalOff',
        )}
        isOn={shouldEraseLocal}
        onChange={setShouldEraseLocal}
      />
      {deletion.errorMessage !== undefined && (
        <Banner tone="error" message={deletion.errorMessage} />
      )}
    </ConfirmDialog>
  );
}
