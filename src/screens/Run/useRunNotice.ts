import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveRetryRequested } from '../../redux/slices/appSlice';
import { timerSessionRecord } from '../../services/storage/timerSessionRecord';
import { type AlertProblem, useAlertProblem } from './useAlertProblem';

export interface Notice extends Pick<AlertProblem, 'message' | 'fix'> {
  icon: IconComponent;
  title: string;
}

/** Returns the gravest risk to the run in progress, or null without one. */
export function useRunNotice(): Notice | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alertProblem = useAlertProblem();
  const isUnsaved = useAppSelector(state =>
    state.app.unsavedDocuments.includes(timerSessionRecord.name),
  );
  if (alertProblem) {
    return {
      ...alertProblem,
      icon: BellOff,
      title: t('run.alerts.foregroundOnly'),
    };
  }
  if (isUnsaved) {
    return {
      icon: CircleAlert,
      title: t('run.unsaved'),
      message: t('common.storage.saveFailed'),
      fix: {
        label: t('common.retry'),
        onPress: () => dispatch(saveRetryRequested()),
      },
    };
  }
  return null;
}
