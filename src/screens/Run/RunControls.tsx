import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ADJUSTMENT_SECONDS,
  type TimerCommand,
} from '../../domain/timer/commands';
import { type ActiveProgress, isInStep } from '../../domain/timer/session';
import { RunButton } from './RunButton';
import { useRunLayout } from './useRunLayout';
import { useTimerCommand } from './useTimerCommand';
import type { TouchLock } from './useTouchLock';

function getMainCommand(progress: ActiveProgress) {
  if (!isInStep(progress)) {
    return 'startStep';
  }
  return progress.state === 'paused' ? 'resume' : 'pause';
}

interface RunControlsProps {
  progress: ActiveProgress;
  touchLock: TouchLock;
}

export function RunControls({ progress, touchLock }: RunControlsProps) {
  const { t } = useTranslation();
  const { gap } = useRunLayout();
  const sendCommand = useTimerCommand();
  const mainCommand = getMainCommand(progress);
  const isTimed = progress.state !== 'waiting';

  const bindCommand = (
    command: Exclude<TimerCommand, 'undo' | 'finish'>,
    isEnabled = true,
  ) => ({
    label: t(`run.controls.${command}`, { seconds: ADJUSTMENT_SECONDS }),
    disabled: touchLock.isLocked || !isEnabled,
    onPress: () => sendCommand(command),
  });

  return (
    <View style={{ gap }}>
      <View style={[styles.row, { gap }]}>
        <RunButton variant="time" {...bindCommand('removeTime', isTimed)} />
        {touchLock.isLocked ? (
          // The key keeps the release of the long press from reaching Pause.
          <RunButton
            key="unlock"
            variant="main"
            icon={Lock}
            label={t('run.lock.hold')}
            aria-label={t('run.lock.holdToUnlock')}
            {...touchLock.unlockProps}
          />
        ) : (
          <RunButton
            variant="main"
            icon={mainCommand === 'pause' ? Pause : Play}
            isIconFilled
            {...bindCommand(mainCommand)}
          />
        )}
        <RunButton variant="time" {...bindCommand('addTime', isTimed)} />
      </View>
      <View style={[styles.row, { gap }]}>
        <RunButton
          variant="step"
          icon={SkipBack}
          {...bindCommand('previousStep')}
        />
        {isInStep(progress) ? (
          <RunButton
            variant="step"
            icon={RotateCcw}
            {...bindCommand('resetStep')}
          />
        ) : (
          <RunButton
            variant="step"
            icon={Pause}
            {...bindCommand('pause', isTimed)}
          />
        )}
        <RunButton
          variant="step"
          icon={SkipForward}
          {...bindCommand('nextStep')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
