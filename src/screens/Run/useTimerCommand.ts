import type { TimerCommand } from '../../domain/timer/commands';
import { useAppDispatch } from '../../hooks/useAppStore';
import { commandRequested } from '../../redux/timer/timerLoop';
import { acknowledgePress } from '../../redux/timer/timerThunks';

export function useTimerCommand(): (command: TimerCommand) => void {
  const dispatch = useAppDispatch();
  return command => {
    dispatch(acknowledgePress());
    dispatch(commandRequested(command));
  };
}
