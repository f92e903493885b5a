import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/fileLimits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectExportedRecords } from '../../redux/backup/backupSelectors';
import { createBackup } from '../../redux/backup/backupThunks';
import { openBackupFile } from '../../redux/backup/fileThunks';
import type { ParsedBackup } from '../../services/storage/backupFile';
import { CountStrip } from './CountStrip';
import { FileAction, FileActionRow } from './FileAction';
import { RestoreSheet } from './RestoreSheet';
import { useSaveFile } from './useSaveFile';

export function BackupSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveFile = useSaveFile();
  const { combinations, saved, logEntries, batches } = useAppSelector(
    selectExportedRecords,
  );
  const [backup, setBackup] = useState<ParsedBackup | null>(null);
  const counts = {
    combinations: combinations.length + saved.length,
    logEntries: logEntries.length,
    batches: batches.length,
  };

  async function exportBackup(): Promise<void> {
    await saveFile('backup', 'json', await dispatch(createBackup()));
  }

  return (
    <>
      <Card isTinted>
        <AppText role="heading" variant="overline" color="accentText">
          {t('backup.export.title')}
        </AppText>
        <CountStrip
          counts={(['combinations', 'logEntries', 'batches'] as const).map(
            kind => ({
              label: t(`backup.counts.${kind}`, { count: counts[kind] }),
              count: counts[kind],
            }),
          )}
        />
        <AppText variant="caption">{t('backup.export.message')}</AppText>
        <FileAction
          action={exportBackup}
          renderControl={(runAction, isBusy) => (
            <Button
              icon={Download}
              label={t('backup.export.action')}
              isBusy={isBusy}
              onPress={runAction}
            />
          )}
        />
      </Card>
      <RowCard>
        <FileActionRow
          icon={ArchiveRestore}
          label={t('backup.restore.open')}
          description={t('backup.restore.description', {
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
          action={async () => setBackup(await dispatch(openBackupFile()))}
        />
      </RowCard>
      {backup && (
        <RestoreSheet
          backup={backup}
          isPhoneEmpty={Object.values(counts).every(count => count === 0)}
          onClose={() => setBackup(null)}
        />
      )}
    </>
  );
}
