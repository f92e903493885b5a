import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { isUnreachableError } from '../../services/api/apiError';
import { describeError } from '../../services/api/describeError';

interface RequestFailureProps {
  error: unknown;
  /** Shown when the server was not reached. */
  offlineMessage: string;
  onRetry: () => void;
}

/** Takes the place of content that could not be fetched. */
export function RequestFailure({
  error,
  offlineMessage,
  onRetry,
}: RequestFailureProps) {
  const { t } = useTranslation();
  const isOffline = isUnreachableError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CloudAlert}
      title={t(isOffline ? 'community.offline.title' : 'community.loadFailed')}
      message={isOffline ? offlineMessage : describeError(error, t)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
