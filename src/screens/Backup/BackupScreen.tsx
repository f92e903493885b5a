import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';
import { LogGate } from '../Log/LogGate';
import { BackupSection } from './BackupSection';
import { SpreadsheetSection } from './SpreadsheetSection';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('backup.title')} />}>
      <LogGate>
        <BackupSection />
        <SpreadsheetSection />
      </LogGate>
    </ScrollScreen>
  );
}
