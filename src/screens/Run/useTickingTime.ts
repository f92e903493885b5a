import { useEffect, useState } from 'react';
import type { Progress } from '../../domain/timer/session';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { selectIsActive } from '../../redux/slices/appSlice';

/** Returns a time at which the displayed seconds change. */
function getTickAnchorMs(progress: Progress): number {
  switch (progress.state) {
    case 'running':
      return progress.endAtMs;
    case 'waiting':
      return progress.sinceMs;
    default:
      return 0;
  }
}

/** Returns the time, and renders the caller again every `periodMs`. */
export function useTickingTime(progress: Progress, periodMs = 1000): number {
  const { clock } = useEnvironment().services;
  const isAppActive = useAppSelector(selectIsActive);
  const [, setTickMs] = useState(0);
  const anchorMs = getTickAnchorMs(progress);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    let cancelTick: () => void;
    function scheduleTick(): void {
      const remainderMs = (anchorMs - clock.getNowMs()) % periodMs;
      cancelTick = clock.scheduleTimeout(
        () => {
          setTickMs(clock.getNowMs());
          scheduleTick();
        },
        remainderMs > 0 ? remainderMs : remainderMs + periodMs,
      );
    }
    scheduleTick();
    return () => cancelTick();
  }, [clock, anchorMs, periodMs, isAppActive]);

  return clock.getNowMs();
}
