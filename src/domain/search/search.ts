/* eslint-disable no-bitwise -- A mask per field avoids a loop over tokens per record. */
import type { Combination } from '../combination';
import { filterEntries, type Filters } from './filters';
import { isStopWordPrefix, parseQuery, type QueryToken } from './query';
import type { SearchEntry, SearchIndex } from './searchIndex';
import type { Vocabulary } from './vocabulary';

/** Each token takes one bit of a 32-bit mask. */
const MAX_TOKEN_COUNT = 30;

/** Ranks Delta 400 at EI 3200 above the reverse for `delta 400 3200`. */
const PHRASE_SCORE = 2;

/** A number, a dilution or a dilution's letter: `1+1` does not mean `1+14`. */
function isCode({ text }: QueryToken, index: number): boolean {
  return /^\d[\d+]*\d$/.test(text) || (index > 0 && /^[a-z]$/.test(text));
}

/**
 * Lists the ways to read `tokens`, strictest first. The last token may be
 * unfinished: 320 precedes 3200, and `di` precedes `dilution`.
 */
function listReadings(
  vocabulary: Vocabulary,
  tokens: QueryToken[],
): QueryToken[][] {
  const exactTokens = tokens.map((token, index) =>
    isCode(token, index) && vocabulary.hasTerm(token.text)
      ? { ...token, terms: [token.text] }
      : token,
  );
  const leadingTokens = exactTokens.slice(0, -1);
  const lastToken = tokens.at(-1);
  if (lastToken && lastToken !== exactTokens.at(-1)) {
    return [exactTokens, [...leadingTokens, lastToken]];
  }
  if (
    lastToken &&
    leadingTokens.length > 0 &&
    isStopWordPrefix(lastToken.text)
  ) {
    return [exactTokens, leadingTokens];
  }
  return [exactTokens];
}

function scoreFields(vocabulary: Vocabulary, tokens: QueryToken[]) {
  const masks = new Int32Array(vocabulary.getFieldCount());
  const scores = new Int32Array(vocabulary.getFieldCount());
  tokens.forEach((token, index) => {
    for (const { id, weight } of vocabulary.listFields(token.terms)) {
      masks[id]! |= 1 << index;
      scores[id]! += weight;
    }
    const next = tokens[index + 1];
    const phrases = next && vocabulary.listCompletions(token.text + next.text);
    for (const { id } of vocabulary.listFields(phrases ?? [])) {
      scores[id]! += PHRASE_SCORE;
    }
  });
  return { masks, scores };
}

/** Keeps the entries that match every token, bucket-sorted by score. */
function rankEntries(
  vocabulary: Vocabulary,
  entries: SearchEntry[],
  tokens: QueryToken[],
): SearchEntry[] {
  const { masks, scores } = scoreFields(vocabulary, tokens);
  const completeMask = (1 << tokens.length) - 1;
  const entriesByScore: SearchEntry[][] = [];
  entries.forEach(entry => {
    const { film, developer, dilution, exposure, traits } = entry;
    const mask =
      masks[film.id]! |
      masks[developer.id]! |
      masks[dilution.id]! |
      masks[exposure.id]! |
      masks[traits.id]!;
    if (mask === completeMask) {
      // `tmax 400` names a film, so T-Max Developer gains nothing from it.
      const namesDeveloper = (masks[developer.id]! & ~masks[film.id]!) !== 0;
      const score =
        scores[film.id]! +
        (namesDeveloper ? scores[developer.id]! : 0) +
        scores[dilution.id]! +
        scores[exposure.id]!;
      (entriesByScore[score] ??= []).push(entry);
    }
  });
  return entriesByScore.reduceRight<SearchEntry[]>(
    (ranked, bucket) => ranked.concat(bucket),
    [],
  );
}

/**
 * Returns the records that match `filters` and every word of `query`, best
 * match first. Equal matches keep the order of `combinations`.
 */
export function searchCombinations(
  { vocabulary, getEntries }: SearchIndex,
  combinations: Combination[],
  query: string,
  filters: Filters = {},
): SearchEntry[] {
  const entries = filterEntries(getEntries(combinations), filters);
  const tokens = parseQuery(vocabulary, query);
  if (!tokens || tokens.length > MAX_TOKEN_COUNT) {
    return [];
  }
  for (const reading of listReadings(vocabulary, tokens)) {
    const matches =
      reading.length === 0
        ? entries
        : rankEntries(vocabulary, entries, reading);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}
