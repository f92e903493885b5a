import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { signOut } from '../../redux/account/accountThunks';
import { selectPendingChanges } from '../../redux/sync/syncSelectors';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectPendingChanges).length;
  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {count > 0 && (
        <Banner message={t('account.signOut.pending', { count })} />
      )}
    </ConfirmDialog>
  );
}
