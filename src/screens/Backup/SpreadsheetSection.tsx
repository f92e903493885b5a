import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { MAX_CSV_MEGABYTES } from '../../domain/backup/fileLimits';
import type { ImportPlan } from '../../domain/csv/planImport';
import { MAX_CSV_ROW_COUNT } from '../../domain/csv/readTable';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { openCsvFile } from '../../redux/backup/fileThunks';
import { selectLogEntries } from '../../redux/slices/logSlice';
import { FileActionRow } from './FileAction';
import { ImportSheet } from './ImportSheet';
import { useCsvFiles } from './useCsvFiles';
import { useSaveFile } from './useSaveFile';

export function SpreadsheetSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveFile = useSaveFile();
  const { writeLogCsv, writeTemplateCsv } = useCsvFiles();
  const entries = useAppSelector(selectLogEntries);
  const [plan, setPlan] = useState<ImportPlan | null>(null);

  return (
    <Section
      title={t('backup.spreadsheets')}
      footnote={t('backup.import.limits', {
        megabytes: MAX_CSV_MEGABYTES,
        rows: MAX_CSV_ROW_COUNT,
      })}
    >
      <RowCard>
        <FileActionRow
          icon={FileDown}
          label={t('backup.logCsv.label')}
          description={
            entries.length === 0
              ? t('log.empty.title')
              : t('backup.logCsv.description')
          }
          disabled={entries.length === 0}
          action={() => saveFile('log', 'csv', writeLogCsv(entries))}
        />
        <FileActionRow
          icon={FileUp}
          label={t('backup.import.open')}
          description={t('backup.import.description')}
          action={async () => setPlan(await dispatch(openCsvFile()))}
        />
        <FileActionRow
          icon={FileSpreadsheet}
          label={t('backup.template.label')}
          description={t('backup.template.description')}
          action={() => saveFile('template', 'csv', writeTemplateCsv())}
        />
      </RowCard>
      {plan && <ImportSheet plan={plan} onClose={() => setPlan(null)} />}
    </Section>
  );
}
