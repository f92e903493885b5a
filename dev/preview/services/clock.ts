import type { Clock } from '../../../src/services/device/types';

const OFFSET_STORAGE_KEY = 'preview.clockOffsetMs';

interface Timeout {
  dueMs: number;
  callback: () => void;
  handle?: number;
}

/** A clock that can run faster, stop or skip ahead. A reload keeps its time. */
export function createPreviewClock() {
  let speed = 1;
  let realAnchorMs = Date.now();
  let anchorMs =
    realAnchorMs + Number(sessionStorage.getItem(OFFSET_STORAGE_KEY));
  const timeouts = new Set<Timeout>();

  const getNowMs = () =>
    Math.round(anchorMs + (Date.now() - realAnchorMs) * speed);

  function armTimeout(timeout: Timeout): void {
    window.clearTimeout(timeout.handle);
    const remainingMs = timeout.dueMs - getNowMs();
    if (speed === 0 && remainingMs > 0) {
      return;
    }
    timeout.handle = window.setTimeout(
      () => {
        timeouts.delete(timeout);
        timeout.callback();
      },
      remainingMs > 0 ? Math.ceil(remainingMs / speed) : 0,
    );
  }

  function setTime(nowMs: number, nextSpeed: number): void {
    anchorMs = nowMs;
    realAnchorMs = Date.now();
    speed = nextSpeed;
    timeouts.forEach(armTimeout);
  }

  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(OFFSET_STORAGE_KEY, String(getNowMs() - Date.now())),
  );

  const clock: Clock = {
    getNowMs,
    getMonotonicMs: getNowMs,
    scheduleTimeout(callback, delayMs) {
      const timeout: Timeout = { callback, dueMs: getNowMs() + delayMs };
      timeouts.add(timeout);
      armTimeout(timeout);
      return () => {
        window.clearTimeout(timeout.handle);
        timeouts.delete(timeout);
      };
    },
  };

  return {
    ...clock,
    /** 0 stops the clock. */
    setSpeed: (nextSpeed: number) => setTime(getNowMs(), nextSpeed),
    advance: (durationMs: number) => setTime(getNowMs() + durationMs, speed),
  };
}
