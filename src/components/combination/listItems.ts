import type { Combination } from '../../domain/combination';
import type { FilmGroup } from '../../domain/search/catalogueOrder';
import type { SearchEntry } from '../../domain/search/searchIndex';

const COLLAPSED_ROW_COUNT = 3;

export type ListItem = { key: string } & (
  | { type: 'record'; combination: Combination }
  | { type: 'heading' | 'expander'; group: FilmGroup }
);

export function buildRecordItem(combination: Combination): ListItem {
  return { type: 'record', key: combination.id, combination };
}

/** Picks the best row of each leading developer, if there are enough of them. */
function pickCollapsedEntries(entries: SearchEntry[]): SearchEntry[] {
  const entriesByDeveloper = new Map<string, SearchEntry>();
  for (const entry of entries) {
    if (!entriesByDeveloper.has(entry.developer.key)) {
      entriesByDeveloper.set(entry.developer.key, entry);
      if (entriesByDeveloper.size === COLLAPSED_ROW_COUNT) {
        return [...entriesByDeveloper.values()];
      }
    }
  }
  return entries.slice(0, COLLAPSED_ROW_COUNT);
}

/** With several films, each shows a few rows until it is expanded. */
export function buildGroupedItems(
  groups: FilmGroup[],
  expandedFilmKeys: string[],
): ListItem[] {
  const items: ListItem[] = [];
  for (const group of groups) {
    const { film, entries } = group;
    const isCollapsed =
      groups.length > 1 &&
      // An expander is no shorter than the one row that it would hide.
      entries.length > COLLAPSED_ROW_COUNT + 1 &&
      !expandedFilmKeys.includes(film.key);
    items.push({ type: 'heading', key: `heading/${film.key}`, group });
    (isCollapsed ? pickCollapsedEntries(entries) : entries).forEach(entry =>
      items.push(buildRecordItem(entry.combination)),
    );
    if (isCollapsed) {
      items.push({ type: 'expander', key: `expander/${film.key}`, group });
    }
  }
  return items;
}
