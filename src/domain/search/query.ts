import { compactText, foldText } from './text';
import type { Vocabulary } from './vocabulary';

/** A lone 1 and the separator after it, as in `1:50`, `1 + 50` or `1 to 50`. */
const RATIO_START_PATTERN =
  /(^|[^\d:+])1(?:\s*[:+/-]\s*|\s+(?:(?:to|zu)\s+)?(?=\d))/g;
const RATIO_PATTERN = /^\d+(\+\d*)+$/;
const EI_PREFIX_PATTERN = /\b(?:ei|iso|asa)(?=\d)/g;
/** Every record is listed at its base temperature, so `20°C` is ignored. */
const TEMPERATURE_PATTERN =
  /(^|\s)\d\d(?:\s?°\s?[cf]?|[cf]| degrees| grad)(?=\s|$)/g;
/** A number of stops, as in `+2`, `push +2` or `pushed 2`. */
const PUSH_PATTERN = /(^|\s)(?:push(?:ed)?\s*\+?|\+)([1-5])(?=\s|$)/g;
const PULL_PATTERN = /(^|\s)(?:pull(?:ed)?\s*-?|-)([1-3])(?=\s|$)/g;
/** The separator inside one word, as in `1,600` or `35 mm`. */
const INNER_SEPARATOR_PATTERN = /(\d)(?:[,.](?=\d00\b)| (?=mm\b))/g;
const MIN_JOINED_TERM_LENGTH = 3;

/** Words that people write between the names, in the app's four languages. */
const STOP_WORDS = [
  ...['in', 'at', 'with', 'to', 'and', 'rated', 'shot', 'stops', 'box'],
  ...['ei', 'iso', 'asa', 'speed', 'dilution', 'film', 'developer', 'format'],
  ...['mit', 'bei', 'auf', 'dans', 'avec', 'en', 'con'],
];

export interface QueryToken {
  text: string;
  /** The terms that complete `text`, or else its spelling corrections. */
  terms: string[];
}

/** Returns compact words, with every dilution in the form `1+50`. */
export function splitQuery(query: string): string[] {
  return foldText(query)
    .replace(EI_PREFIX_PATTERN, '')
    .replace(INNER_SEPARATOR_PATTERN, '$1')
    .replace(TEMPERATURE_PATTERN, '$1')
    .replace(RATIO_START_PATTERN, '$1 1+')
    .replace(/(\d):/g, '$1+')
    .replace(PUSH_PATTERN, '$1push$2')
    .replace(PULL_PATTERN, '$1pull$2')
    .split(/[\s,;@()]+/)
    .map(word => (RATIO_PATTERN.test(word) ? word : compactText(word)))
    .filter(word => word !== '');
}

/** Digits are never corrected: D-76 and D-96 are different developers. */
function getMaxEditCount(word: string): number {
  if (word.length < 4 || /\d/.test(word)) {
    return 0;
  }
  return word.length < 8 ? 1 : 2;
}

/** Splits words that were typed without a space, such as `hc110b`. */
function splitJoinedWord(
  vocabulary: Vocabulary,
  word: string,
): QueryToken[] | null {
  for (let end = word.length - 1; end >= MIN_JOINED_TERM_LENGTH; end -= 1) {
    const head = word.slice(0, end);
    if (vocabulary.hasTerm(head) && !/^\d+$/.test(word)) {
      const tail = resolveWord(vocabulary, word.slice(end));
      return tail && [{ text: head, terms: [head] }, ...tail];
    }
  }
  return null;
}

export function isStopWordPrefix(word: string): boolean {
  return STOP_WORDS.some(stopWord => stopWord.startsWith(word));
}

function resolveWord(
  vocabulary: Vocabulary,
  word: string,
): QueryToken[] | null {
  const completions = vocabulary.listCompletions(word);
  if (completions.length > 0) {
    return [{ text: word, terms: completions }];
  }
  if (isStopWordPrefix(word)) {
    return [];
  }
  const corrections = vocabulary.listCompletions(word, getMaxEditCount(word));
  if (corrections.length > 0) {
    return [{ text: word, terms: corrections }];
  }
  return RATIO_PATTERN.test(word) ? null : splitJoinedWord(vocabulary, word);
}

/** Joins a lone character to the name that it ends, as in `acros 2`. */
function joinSuffixes(vocabulary: Vocabulary, words: string[]): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const isSuffix =
      word.length === 1 &&
      joined.length > 0 &&
      vocabulary.hasTerm(joined.at(-1) + word);
    joined.push(isSuffix ? joined.pop() + word : word);
  }
  return joined;
}

/** Returns null when a word of `query` matches no term. */
export function parseQuery(
  vocabulary: Vocabulary,
  query: string,
): QueryToken[] | null {
  const resolvedWords = joinSuffixes(vocabulary, splitQuery(query))
    // As the first word, `in` is the start of `infrared`.
    .filter((word, index) => index === 0 || !STOP_WORDS.includes(word))
    .map(word => resolveWord(vocabulary, word));
  return resolvedWords.every(tokens => tokens !== null)
    ? resolvedWords.flat()
    : null;
}
