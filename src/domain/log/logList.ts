import dayjs from 'dayjs';
import { formatDeveloper } from '../combinationLabels';
import { compactText, splitWords } from '../search/text';
import type { LogEntry } from './logEntry';

interface MonthHeading {
  type: 'month';
  /** The date of the month's latest entry. */
  date: string;
  entryCount: number;
}

export type LogListItem = MonthHeading | { type: 'entry'; entry: LogEntry };

const searchTextByEntry = new WeakMap<LogEntry, string>();

function getSearchText(entry: LogEntry): string {
  let text = searchTextByEntry.get(entry);
  if (text === undefined) {
    text = [
      entry.manufacturer + entry.film,
      `ei${entry.ei}`,
      formatDeveloper(entry),
      entry.settings.batch?.name ?? '',
      entry.note,
    ]
      .map(compactText)
      .join(' ');
    searchTextByEntry.set(entry, text);
  }
  return text;
}

/** Caches what `searchLog` would otherwise compute in its first call. */
export function indexLogEntries(entries: LogEntry[]): void {
  entries.forEach(getSearchText);
}

/** Keeps the entries that contain every word, ignoring case, accents and marks. */
export function searchLog(entries: LogEntry[], query: string): LogEntry[] {
  const words = splitWords(query);
  return entries.filter(entry =>
    words.every(word => getSearchText(entry).includes(word)),
  );
}

/** Puts a heading before each local month. `entries` lists the latest first. */
export function groupByMonth(entries: LogEntry[]): LogListItem[] {
  const items: LogListItem[] = [];
  let heading: MonthHeading | undefined;
  let monthStart = '';
  for (const entry of entries) {
    if (!heading || entry.date < monthStart) {
      monthStart = dayjs(entry.date).startOf('month').toISOString();
      heading = { type: 'month', date: entry.date, entryCount: 0 };
      items.push(heading);
    }
    heading.entryCount += 1;
    items.push({ type: 'entry', entry });
  }
  return items;
}
