import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectStartupStatus } from '../../redux/slices/appSlice';
import { FailureScreen } from './FailureScreen';

/** Renders `children` once the stored state is loaded. */
export function StartupGate({
  onRetry,
  children,
}: PropsWithChildren<{ onRetry: () => void }>) {
  const { t } = useTranslation();
  const status = useAppSelector(selectStartupStatus);

  if (status === 'loading') {
    return <View style={styles.loading} />;
  }
  if (status === 'failed') {
    return (
      <FailureScreen
        icon={DatabaseZap}
        title={t('common.storage.openFailedTitle')}
        message={t('common.storage.openFailedMessage')}
        onRetry={onRetry}
      />
    );
  }
  return children;
}

const styles = StyleSheet.create({
  // Black, because the app may be reopening into a run in the dark.
  loading: { flex: 1, backgroundColor: 'black' },
});
