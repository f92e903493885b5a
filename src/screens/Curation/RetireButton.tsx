import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import type { Combination } from '../../domain/combination';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import {
  restoreCatalogueRecord,
  retireCatalogueRecord,
} from '../../redux/curation/catalogueAdminThunks';

interface RetireButtonProps {
  record: Combination;
  onRetired: () => void;
}

export function RetireButton({ record, onRetired }: RetireButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function restoreRecord(retired: Combination): Promise<void> {
    try {
      await dispatch(restoreCatalogueRecord(retired));
      showToast({ message: t('curation.retire.restored') });
    } catch (error) {
      showErrorToast(error, t, () => restoreRecord(retired));
    }
  }

  const { sendRequest, isBusy, errorMessage } = useRequest(async () => {
    const retired = await dispatch(retireCatalogueRecord(record.id));
    setIsConfirming(false);
    showToast({
      message: t('curation.retire.done'),
      action: retired && {
        label: t('common.undo'),
        onPress: () => restoreRecord(retired),
      },
    });
    onRetired();
  });
  return (
    <>
      <Button
        variant="plainDestructive"
        icon={Archive}
        label={t('curation.retire.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('curation.retire.title')}
          message={t('curation.retire.message', {
            name: formatCombinationTitle(record),
            ei: record.ei,
          })}
          confirmLabel={t('curation.retire.confirm')}
          isBusy={isBusy}
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        >
          {errorMessage && <Banner tone="error" message={errorMessage} />}
        </ConfirmDialog>
      )}
    </>
  );
}
