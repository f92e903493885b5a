import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import {
  saveRetryRequested,
  selectHasUnsavedChanges,
  selectUnreadableCount,
  unreadableRecordsAcknowledged,
} from '../redux/slices/appSlice';
import { Banner } from './Banner';

/** Reports unreadable records and failed background writes. */
export function StorageNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  return (
    <>
      {hasUnsavedChanges && (
        <Banner
          tone="error"
          message={t('common.storage.saveFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(saveRetryRequested()),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          message={t('common.storage.unreadable', { count: unreadableCount })}
          action={{
            label: t('common.dismiss'),
            onPress: () => dispatch(unreadableRecordsAcknowledged()),
          }}
        />
      )}
    </>
  );
}
