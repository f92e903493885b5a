import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ConfirmFooter } from '../../components/overlays/ConfirmFooter';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { Row } from '../../components/rows/Row';
import { SwitchRow } from '../../components/rows/SwitchRow';
import {
  RECORD_KINDS,
  type RecordKind,
} from '../../domain/backup/backupRecords';
import { RESTORE_STATUSES } from '../../domain/backup/planRestore';
import { sum } from '../../domain/numbers';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRestorePlan } from '../../redux/backup/backupSelectors';
import { restoreBackup } from '../../redux/backup/backupThunks';
import type { ParsedBackup } from '../../services/storage/backupFile';

interface RestoreSheetProps {
  backup: ParsedBackup;
  /** Settings have no date to compare, so only an empty phone takes them by default. */
  isPhoneEmpty: boolean;
  onClose: () => void;
}

export function RestoreSheet({
  backup,
  isPhoneEmpty,
  onClose,
}: RestoreSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatTimeOfDay } = useFormatters();
  const [hasSettings, setHasSettings] = useState(isPhoneEmpty);
  const { counts, changes } = useAppSelector(state =>
    selectRestorePlan(state, backup),
  );
  const changeCount = sum(RECORD_KINDS.map(kind => changes[kind].length));
  const preferences = hasSettings ? backup.preferences : null;

  function describeCounts(kind: RecordKind): string {
    return RESTORE_STATUSES.filter(status => counts[kind][status] > 0)
      .map(status =>
        t(`backup.restore.statuses.${status}`, { total: counts[kind][status] }),
      )
      .join('\n');
  }

  async function applyBackup(): Promise<void> {
    await dispatch(restoreBackup({ ...backup, preferences }));
    onClose();
    showToast({ message: t('backup.restore.done') });
  }

  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={onClose}
      footer={
        <ConfirmFooter
          label={
            changeCount === 0
              ? t('backup.restore.action')
              : t('backup.restore.actionWithCount', { count: changeCount })
          }
          disabled={changeCount === 0 && !preferences}
          onConfirm={applyBackup}
        />
      }
    >
      <AppText color="secondaryText">
        {t('backup.restore.message', {
          date: formatDate(backup.exportedAt),
          time: formatTimeOfDay(backup.exportedAt),
        })}
      </AppText>
      {backup.damagedCount > 0 && (
        <Banner
          tone="error"
          message={t('backup.restore.damaged', { count: backup.damagedCount })}
        />
      )}
      {changeCount === 0 && backup.damagedCount === 0 && (
        <Banner icon={CircleCheck} message={t('backup.restore.upToDate')} />
      )}
      <RowCard>
        {RECORD_KINDS.filter(kind => backup[kind].length > 0).map(kind => (
          <Row
            key={kind}
            label={t(`backup.kinds.${kind}`)}
            description={describeCounts(kind)}
            trailing={
              <AppText
                variant="heading"
                color={
                  changes[kind].length > 0 ? 'accentText' : 'secondaryText'
                }
              >
                {changes[kind].length}
              </AppText>
            }
          />
        ))}
        {backup.preferences && (
          <SwitchRow
            label={t('common.tabs.Settings')}
            description={t('backup.restore.settings')}
            isOn={hasSettings}
            onChange={setHasSettings}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
