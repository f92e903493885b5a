import type { PublishedTime } from './catalogue';
import type { Combination } from './combination';
import type { KnownTime } from './temperature';

export interface ListedTime extends KnownTime {
  kind: 'base' | 'variation' | 'computed';
  /** Null for the base time. */
  variationId: string | null;
  published?: PublishedTime;
}

/** Returns the base time and every variation, coldest first. */
export function listTimesByTemperature(combination: Combination): ListedTime[] {
  const baseTime: ListedTime = {
    tempC: combination.baseTempC,
    seconds: combination.baseSeconds,
    kind: 'base',
    variationId: null,
    published: combination.publication,
  };
  const variations = combination.variations.map(
    ({ id, tempC, seconds, computed, published }): ListedTime => ({
      tempC,
      seconds,
      kind: computed ? 'computed' : 'variation',
      variationId: id,
      published,
    }),
  );
  return [baseTime, ...variations].sort((a, b) => a.tempC - b.tempC);
}

/** Returns the cited pages by source id, starting with the base time's. */
export function listCitedPages(
  combination: Combination,
): Map<string, Set<string>> {
  const pagesBySourceId = new Map<string, Set<string>>();
  for (const published of [
    combination.publication,
    ...combination.variations.map(variation => variation.published),
  ]) {
    if (published?.sourceId) {
      const pages = pagesBySourceId.get(published.sourceId) ?? new Set();
      pagesBySourceId.set(
        published.sourceId,
        published.page ? pages.add(published.page) : pages,
      );
    }
  }
  return pagesBySourceId;
}
