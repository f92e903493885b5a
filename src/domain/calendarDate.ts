import dayjs, { type ConfigType } from 'dayjs';

/** Returns the local calendar date of `time`, such as `2027-01-10`. */
export function formatCalendarDate(time: ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}
