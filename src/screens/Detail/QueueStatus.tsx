import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { discardEntry } from '../../redux/sync/queueThunks';
import {
  selectPendingEntry,
  selectSyncStatus,
} from '../../redux/sync/syncSelectors';
import { describeRejection } from '../Account/describeRejection';

interface QueueStatusProps {
  kind: 'share' | 'rating';
  combinationId: string;
}

/** Says that a share or rating waits for the server, or why it was refused. */
export function QueueStatus({ kind, combinationId }: QueueStatusProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSyncing = useAppSelector(selectSyncStatus) === 'syncing';
  const entry = useAppSelector(state =>
    selectPendingEntry(state, kind, combinationId),
  );
  // A share cannot be sent while the server refuses the record itself.
  const recordRejection = useAppSelector(
    state => selectPendingEntry(state, 'combination', combinationId)?.rejection,
  );
  if (!entry) {
    return null;
  }
  const rejection = entry.rejection ?? recordRejection;
  return rejection ? (
    <Banner
      tone="error"
      title={t('detail.queue.rejected')}
      message={describeRejection(rejection, t)}
      action={{
        label: t('common.dismiss'),
        onPress: () =>
          dispatch(discardEntry(entry)).catch(error =>
            showErrorToast(error, t),
          ),
      }}
    />
  ) : (
    <AppText
      role="status"
      variant="caption"
      color="accentText"
      style={styles.status}
    >
      {t(isSyncing ? 'detail.queue.sending' : 'detail.queue.waiting')}
    </AppText>
  );
}

const styles = StyleSheet.create({ status: { textAlign: 'center' } });
