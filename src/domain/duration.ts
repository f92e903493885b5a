import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import { parseDecimal } from './numbers';

dayjs.extend(durationPlugin);

const SECONDS_PER_HOUR = 3600;

/** Formats whole seconds as `9:45`, or as `1:15:00` from one hour. */
export function formatDuration(seconds: number): string {
  const duration = dayjs.duration(seconds, 'seconds');
  if (seconds < SECONDS_PER_HOUR) {
    return duration.format('m:ss');
  }
  // The `H` token wraps at 24 hours.
  return `${Math.floor(duration.asHours())}:${duration.format('mm:ss')}`;
}

const CLOCK_PATTERN = /^(?:(\d{1,3}):(?=[0-5]\d:))?(\d{1,5}):([0-5]\d)$/;

/** Parses `9:45`, `1:15:00` or decimal minutes (`9.75`) to whole seconds. */
export function parseDuration(text: string): number | null {
  const clockMatch = CLOCK_PATTERN.exec(text.trim());
  if (clockMatch) {
    const [, hours = 0, minutes, seconds] = clockMatch;
    return (
      Number(hours) * SECONDS_PER_HOUR + Number(minutes) * 60 + Number(seconds)
    );
  }
  const minutes = parseDecimal(text);
  return minutes === null || minutes < 0 ? null : Math.round(minutes * 60);
}

/** Parses separate inputs for minutes and seconds, of which one may be empty. */
export function parseDurationFields(fields: {
  minutes: string;
  seconds: string;
}): number | null {
  const minutesText = fields.minutes.trim();
  const secondsText = fields.seconds.trim();
  if (
    (minutesText === '' && secondsText === '') ||
    !/^\d{0,9}$/.test(secondsText)
  ) {
    return null;
  }
  const minutesInSeconds = parseDuration(minutesText || '0');
  return minutesInSeconds === null
    ? null
    : minutesInSeconds + Number(secondsText);
}
