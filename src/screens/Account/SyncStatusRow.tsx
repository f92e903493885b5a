import dayjs from 'dayjs';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconComponent } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/rows/Row';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useFormatters } from '../../hooks/useFormatters';
import { syncRequested } from '../../redux/sync/syncActions';
import {
  selectLastSyncedAtMs,
  selectPendingChanges,
  selectSyncStatus,
  type SyncStatus,
} from '../../redux/sync/syncSelectors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const STATUS_ICONS: Record<SyncStatus, IconComponent> = {
  upToDate: CloudCheck,
  syncing: CloudUpload,
  offline: CloudOff,
  unreachable: CloudOff,
  server: CloudAlert,
  storage: CloudAlert,
  incomplete: CloudAlert,
};

function useLastSyncText(): string {
  const { t } = useTranslation();
  const { clock } = useEnvironment().services;
  const { formatDate, formatTimeOfDay } = useFormatters();
  const syncedAtMs = useAppSelector(selectLastSyncedAtMs);
  if (syncedAtMs === undefined) {
    return t('account.sync.never');
  }
  const time = formatTimeOfDay(syncedAtMs);
  return dayjs(syncedAtMs).isSame(clock.getNowMs(), 'day')
    ? t('account.sync.lastToday', { time })
    : t('account.sync.lastOnDate', { time, date: formatDate(syncedAtMs) });
}

export function SyncStatusRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const status = useAppSelector(selectSyncStatus);
  const count = useAppSelector(selectPendingChanges).length;
  const lastSyncText = useLastSyncText();
  return (
    <Row
      icon={STATUS_ICONS[status]}
      label={t(`account.sync.status.${status}`)}
      description={
        count > 0
          ? `${t('account.sync.pending', { count })}\n${lastSyncText}`
          : lastSyncText
      }
      trailing={
        status === 'syncing' ? (
          <ActivityIndicator
            aria-hidden
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : (
          status !== 'offline' && (
            <IconButton
              icon={RefreshCw}
              variant="inset"
              label={t('account.sync.syncNow')}
              onPress={() => dispatch(syncRequested())}
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE } });
