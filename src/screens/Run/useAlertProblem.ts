import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePreference } from '../../hooks/usePreference';
import {
  selectHasSchedulingFailed,
  selectNotificationPermission,
} from '../../redux/slices/timerSlice';
import { requestNotificationPermission } from '../../redux/timer/timerThunks';

export interface AlertProblem {
  cause:
    | 'turnedOff'
    | 'undetermined'
    | 'denied'
    | 'exactAlarmsDenied'
    | 'schedulingFailed';
  message: string;
  fix?: { label: string; onPress: () => void };
}

/** Returns why a locked phone would not alert, or null when it would. */
export function useAlertProblem(): AlertProblem | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);
  const [isTurnedOn, setIsTurnedOn] = usePreference('notifyInBackground');

  if (!isTurnedOn) {
    return {
      cause: 'turnedOff',
      message: t('run.alerts.turnedOff'),
      fix: {
        label: t('run.alerts.turnOn'),
        onPress: () => setIsTurnedOn(true),
      },
    };
  }
  if (permission !== null && permission !== 'granted') {
    return {
      cause: permission,
      message: t(`run.alerts.${permission}`),
      fix: {
        label:
          permission === 'undetermined'
            ? t('run.start.permission.confirm')
            : t('run.alerts.openSettings'),
        onPress: () => dispatch(requestNotificationPermission()),
      },
    };
  }
  return hasSchedulingFailed
    ? { cause: 'schedulingFailed', message: t('run.alerts.schedulingFailed') }
    : null;
}
