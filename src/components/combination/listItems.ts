import type { Combination } from '../../domain/combination';
import type { FilmGroup } from '../../domain/search/catalogueOrder';

const COLLAPSED_ROW_COUNT = 3;

export type ListItem = { key: string } & (
  | { type: 'record'; combination: Combination }
  | { type: 'heading' | 'expander'; group: FilmGroup }
);

export function buildRecordItem(combination: Combination): ListItem {
  return { type: 'record', key: combination.id, combination };
}

/** With several films, each shows its first rows until it is expanded. */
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
    (isCollapsed ? entries.slice(0, COLLAPSED_ROW_COUNT) : entries).forEach(
      entry => items.push(buildRecordItem(entry.combination)),
    );
    if (isCollapsed) {
      items.push({ type: 'expander', key: `expander/${film.key}`, group });
    }
  }
  return items;
}
