import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import type { ActiveSession } from '../../domain/timer/session';
import { useAppDispatch } from '../../hooks/useAppStore';
import { closeRun } from '../../redux/timer/timerThunks';
import { useTimerCommand } from './useTimerCommand';

interface EndRunDialogProps {
  session: ActiveSession;
  onClose: () => void;
}

/** Once the film is developed, a run that ends early can still be logged. */
export function EndRunDialog({ session, onClose }: EndRunDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sendCommand = useTimerCommand();
  const isDeveloped = session.plan.steps
    .slice(0, session.progress.stepIndex)
    .some(step => step.kind === 'develop');
  return (
    <Dialog
      title={t('run.end.title')}
      message={t('run.end.message')}
      onClose={onClose}
    >
      <Button label={t('run.end.keep')} onPress={onClose} />
      {isDeveloped && (
        <Button
          variant="secondary"
          label={t('run.end.finish')}
          onPress={() => sendCommand('finish')}
        />
      )}
      <Button
        variant="destructive"
        label={t('run.end.discard')}
        onPress={() => {
          dispatch(closeRun());
          navigation.goBack();
        }}
      />
    </Dialog>
  );
}
