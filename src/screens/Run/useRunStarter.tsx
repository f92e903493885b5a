import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { formatDuration } from '../../domain/duration';
import { computeAlertReachSeconds } from '../../domain/timer/notificationWindow';
import type { RunPlan } from '../../domain/timer/runPlan';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePreference } from '../../hooks/usePreference';
import {
  selectIsRunInProgress,
  selectNotificationPermission,
} from '../../redux/slices/timerSlice';
import {
  requestNotificationPermission,
  startRun,
} from '../../redux/timer/timerThunks';

type Question = 'replace' | 'permission' | 'reach' | 'closedTank';

interface RunStarter {
  /** Asks whatever must be asked, then starts `plan` and opens Run. */
  requestStart(plan: RunPlan): void;
  /** Must be rendered by the caller. */
  dialogs: ReactNode;
}

export function useRunStarter(): RunStarter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isRunInProgress = useAppSelector(selectIsRunInProgress);
  const permission = useAppSelector(selectNotificationPermission);
  const [notifyInBackground] = usePreference('notifyInBackground');
  const [isTankNoticeSeen, setIsTankNoticeSeen] = usePreference(
    'closedTankNoticeSeen',
  );
  const { pendingLimit } = useEnvironment().services.notifications.capabilities;
  const canNotify =
    notifyInBackground &&
    (permission === 'granted' || permission === 'undetermined');
  const [pending, setPending] = useState<{
    plan: RunPlan;
    questions: Question[];
  } | null>(null);

  function askOrStart(plan: RunPlan, questions: Question[]): void {
    if (questions.length > 0) {
      setPending({ plan, questions });
      return;
    }
    setPending(null);
    dispatch(startRun(plan));
    navigation.navigate('Run');
  }

  function requestStart(plan: RunPlan): void {
    const questions: Question[] = [];
    if (isRunInProgress) {
      questions.push('replace');
    }
    if (notifyInBackground && permission === 'undetermined') {
      questions.push('permission');
    }
    if (canNotify && computeAlertReachSeconds(plan, pendingLimit) !== null) {
      questions.push('reach');
    }
    if (!isTankNoticeSeen) {
      questions.push('closedTank');
    }
    askOrStart(plan, questions);
  }

  const [question, ...laterQuestions] = pending?.questions ?? [];
  if (!pending || !question) {
    return { requestStart, dialogs: null };
  }

  const proceed = () => askOrStart(pending.plan, laterQuestions);
  const cancel = () => setPending(null);
  const confirm = async () => {
    if (question === 'permission') {
      await dispatch(requestNotificationPermission());
    } else if (question === 'closedTank') {
      setIsTankNoticeSeen(true);
    }
    proceed();
  };

  const message =
    question === 'reach'
      ? t('run.alerts.reach', {
          duration: formatDuration(
            computeAlertReachSeconds(pending.plan, pendingLimit) ?? 0,
          ),
        })
      : t(`run.start.${question}.message`);

  const dialogs = (
    <Dialog
      title={t(`run.start.${question}.title`)}
      message={message}
      onClose={cancel}
    >
      <Button
        label={t(`run.start.${question}.confirm`)}
        variant={question === 'replace' ? 'destructive' : 'primary'}
        onPress={confirm}
      />
      {question === 'permission' ? (
        <Button
          label={t('run.start.permission.skip')}
          variant="plain"
          onPress={proceed}
        />
      ) : (
        <Button label={t('common.cancel')} variant="plain" onPress={cancel} />
      )}
    </Dialog>
  );
  return { requestStart, dialogs };
}
