import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { showToast } from '../../components/overlays/toast';
import type { TouchableProps } from '../../components/Touchable';
import { useAppDispatch } from '../../hooks/useAppStore';
import { acknowledgePress } from '../../redux/timer/timerThunks';

const UNLOCK_HOLD_MS = 800;

export interface TouchLock {
  isLocked: boolean;
  lock(): void;
  /** Makes a button unlock when it is held, and explain when it is tapped. */
  unlockProps: TouchableProps;
}

export function useTouchLock(): TouchLock {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [isLocked]);

  function changeLock(nextIsLocked: boolean): void {
    dispatch(acknowledgePress());
    setIsLocked(nextIsLocked);
  }

  return {
    isLocked,
    lock: () => changeLock(true),
    unlockProps: {
      delayLongPress: UNLOCK_HOLD_MS,
      onLongPress: () => changeLock(false),
      onPress: () => showToast({ message: t('run.lock.hint'), icon: Lock }),
      // A screen reader's double tap is never accidental.
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => changeLock(false),
    },
  };
}
