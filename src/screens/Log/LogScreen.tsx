import NotebookText from 'lucide-react-native/icons/notebook-text';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { Screen, ScrollScreen } from '../../components/Screen';
import { StorageNotices } from '../../components/StorageNotices';
import { useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectLogEntries, selectLogStatus } from '../../redux/slices/logSlice';
import { LogGate } from './LogGate';
import { LogList } from './LogList';

export function LogScreen({ navigation }: StackScreenProps<'Log'>) {
  const { t } = useTranslation();
  const status = useAppSelector(selectLogStatus);
  const entries = useAppSelector(selectLogEntries);
  const header = <StackHeader title={t('log.title')} />;

  if (status === 'ready' && entries.length > 0) {
    return (
      <Screen header={header}>
        <LogList entries={entries} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <LogGate>
        <StorageNotices />
        <EmptyState
          icon={NotebookText}
          title={t('log.empty.title')}
          message={t('log.empty.message')}
        >
          <Button
            icon={Timer}
            label={t('log.empty.action')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Timer' }, { pop: true })
            }
          />
        </EmptyState>
      </LogGate>
    </ScrollScreen>
  );
}
