import dayjs from 'dayjs';
import { z } from 'zod';
import { formatCalendarDate } from '../calendarDate';
import { createTextRule, temperatureRule } from '../editing/rules';
import type { LogEntry } from './logEntry';

/** The fields of an entry that a user can edit. */
export const logEntryInputSchema = z.object({
  /** A local calendar date. */
  day: z.iso.date(),
  tempC: temperatureRule,
  note: createTextRule('notes'),
});

export type LogEntryInput = z.output<typeof logEntryInputSchema>;

export function extractLogEntryInput(entry: LogEntry): LogEntryInput {
  const { date, tempC, note } = entry;
  return { day: formatCalendarDate(date), tempC, note };
}

/** Moving an entry to another day keeps its local time of day. */
export function applyLogEntryInput(
  entry: LogEntry,
  { day, tempC, note }: LogEntryInput,
): LogEntry {
  const timeOfDay = dayjs(entry.date).format('HH:mm:ss.SSS');
  const date = dayjs(`${day}T${timeOfDay}`).toISOString();
  return { ...entry, date, tempC, note };
}
