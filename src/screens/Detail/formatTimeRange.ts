import { formatDuration } from '../../domain/duration';

/** Returns `6:00`, or `6:00–7:00` when the source gives a range. */
export function formatTimeRange(seconds: number, secondsMax?: number): string {
  return secondsMax === undefined
    ? formatDuration(seconds)
    : `${formatDuration(seconds)}–${formatDuration(secondsMax)}`;
}
