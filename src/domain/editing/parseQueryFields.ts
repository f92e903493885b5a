import type { CatalogueReference, Developer, Film } from '../catalogue';
import { parseDilution } from '../dilution';
import { findProduct } from '../products';
import type { CombinationValues } from './combinationInput';

const MAX_NAME_WORD_COUNT = 5;
const EI_PATTERN = /^(?:@|ei|iso)?(\d+)$/i;
const EI_PREFIX_PATTERN = /(^|\s)(@|ei|iso)\s+(?=\d)/gi;

/** Finds the longest run of `words` that names one of `products`. */
function extractProduct<Product extends Film | Developer>(
  words: string[],
  products: Product[],
): { product?: Product; otherWords: string[] } {
  for (let length = MAX_NAME_WORD_COUNT; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const name = words.slice(start, start + length).join(' ');
      const product = findProduct(products, name);
      if (product) {
        return {
          product,
          otherWords: [
            ...words.slice(0, start),
            ...words.slice(start + length),
          ],
        };
      }
    }
  }
  return { otherWords: words };
}

/**
 * Reads a search such as `hp5 id11 1:1` into fields. Words that are not
 * recognised become the film or, when the film is known, the developer.
 */
export function parseQueryFields(
  query: string,
  { films, developers }: CatalogueReference,
): Partial<CombinationValues> {
  const words = query
    .replace(EI_PREFIX_PATTERN, '$1$2')
    .split(/\s+/)
    .filter(Boolean);
  const { product: film, otherWords: wordsAfterFilm } = extractProduct(
    words,
    films,
  );
  const { product: developer, otherWords } = extractProduct(
    wordsAfterFilm,
    developers,
  );
  const dilution = otherWords.find(word =>
    parseDilution(developer?.name ?? '', word),
  );
  const eiWord = otherWords.filter(word => EI_PATTERN.test(word)).at(-1);
  // A bare number is part of an unknown film's name, as in `Svema 125`.
  const isEiInName = !film && /^\d+$/.test(eiWord ?? '');
  const unknownText = otherWords
    .filter(word => word !== dilution && (word !== eiWord || isEiInName))
    .join(' ');

  return {
    film: film?.name ?? unknownText,
    manufacturer: film?.manufacturer ?? '',
    ei: eiWord ? Number(eiWord.replace(/\D/g, '')) : (film?.boxIso ?? null),
    developer: developer?.name ?? (film ? unknownText : ''),
    dilution: (dilution ?? '')
      .replace(/:/g, '+')
      .replace(/^[a-h]$/, letter => letter.toUpperCase()),
    process: developer?.process ?? film?.process ?? 'bw',
  };
}
