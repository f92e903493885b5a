import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectLogEntryById } from '../../redux/slices/logSlice';
import { LogEntryForm } from './LogEntryForm';
import { LogGate } from './LogGate';

export function LogEntryScreen({ route }: StackScreenProps<'LogEntry'>) {
  const { t } = useTranslation();
  const entry = useAppSelector(state =>
    selectLogEntryById(state, route.params.entryId),
  );

  if (entry) {
    return <LogEntryForm key={entry.id} entry={entry} />;
  }
  return (
    <ScrollScreen header={<StackHeader title={t('log.entry.title')} />}>
      <LogGate>
        <EmptyState
          icon={NotebookText}
          title={t('log.entry.missingTitle')}
          message={t('log.entry.missingMessage')}
        />
      </LogGate>
    </ScrollScreen>
  );
}
