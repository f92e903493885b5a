import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingRows } from '../../components/LoadingRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadLog } from '../../redux/log/logThunks';
import { selectLogStatus } from '../../redux/slices/logSlice';

/** Renders `children` once the whole log is loaded. */
export function LogGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLogStatus);

  if (status === 'loading') {
    return <LoadingRows />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={DatabaseZap}
        title={t('log.failed.title')}
        message={t('common.storage.openFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => dispatch(loadLog())} />
      </EmptyState>
    );
  }
  return children;
}
