import type { CatalogueReference, Film } from '../catalogue';
import type { Combination } from '../combination';
import { listFormats } from '../combinationTraits';
import { isSameDilution } from '../dilution';
import { findFilm } from '../exposure';
import { formatFilmName } from '../filmName';
import { findProduct } from '../products';
import { compactText } from '../search/text';
import {
  canCompensateTemperature,
  estimateDevelopSeconds,
  findKnownTime,
  isInReliableRange,
  listKnownTimes,
} from '../temperature';

interface PublishedComparison {
  published: Combination;
  /** The catalogue's time at the shared record's base temperature. */
  seconds: number;
  isEstimate: boolean;
  /** Positive when the shared time is longer. */
  differencePercent: number;
}

function compareWithRecord(
  shared: Combination,
  published: Combination,
): PublishedComparison | undefined {
  const knownTimes = listKnownTimes(published);
  const isEstimate = !findKnownTime(knownTimes, shared.baseTempC);
  const canEstimate =
    canCompensateTemperature(published) && isInReliableRange(shared.baseTempC);
  if (isEstimate && !canEstimate) {
    return undefined;
  }
  const seconds = estimateDevelopSeconds(knownTimes, shared.baseTempC);
  const differencePercent = Math.round(
    (shared.baseSeconds / seconds - 1) * 100,
  );
  return { published, seconds, isEstimate, differencePercent };
}

/** 0 for a manufacturer's small-tank time that is listed at the temperature. */
function computeRank({ published, isEstimate }: PublishedComparison): number {
  return (
    (published.publication?.rotary ? 4 : 0) +
    (isEstimate ? 2 : 0) +
    (published.publication?.byManufacturer ? 0 : 1)
  );
}

/**
 * Compares `shared` with the catalogue's time for the same film, format, EI,
 * developer and dilution. Returns undefined when the catalogue has none.
 */
export function compareWithPublished(
  shared: Combination,
  catalogue: Combination[],
  { films, developers }: Pick<CatalogueReference, 'films' | 'developers'>,
): PublishedComparison | undefined {
  const film = findFilm(films, shared);
  const developer = findProduct(developers, shared.developer);
  if (!film || !developer) {
    return undefined;
  }
  return catalogue
    .filter(
      record =>
        record.ei === shared.ei &&
        record.film === film.name &&
        record.manufacturer === film.manufacturer &&
        record.developer === developer.name &&
        listFormats(record).includes(shared.format) &&
        isSameDilution(developer.name, record.dilution, shared.dilution),
    )
    .flatMap(record => compareWithRecord(shared, record) ?? [])
    .sort((a, b) => computeRank(a) - computeRank(b))[0];
}

/** True also for two spellings of one catalogue film, such as HP5 and HP5 Plus. */
export function isSameFilm(
  films: Film[],
  first: Combination,
  second: Combination,
): boolean {
  const resolveFilm = (record: Combination) =>
    findFilm(films, record) ?? compactText(formatFilmName(record));
  return resolveFilm(first) === resolveFilm(second);
}
