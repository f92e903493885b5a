/** A run of digits, or of letters in any script. */
const SEGMENT_PATTERN = /\d+|[a-z\u00c0-\u1fff\u2e80-\uffff]+/g;
const MAX_SEGMENTS_PER_TERM = 4;

/** Converts to lower case and removes accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

function splitSegments(text: string): string[] {
  return foldText(text).match(SEGMENT_PATTERN) ?? [];
}

/** Keeps only folded letters and digits: `Tri-X 400` becomes `trix400`. */
export function compactText(text: string): string {
  return splitSegments(text).join('');
}

/** Returns each run of segments: `ID-11` has the terms `id`, `id11` and `11`. */
export function buildTerms(name: string): string[] {
  const segments = splitSegments(name);
  return segments.flatMap((_, start) => {
    let term = '';
    return segments
      .slice(start, start + MAX_SEGMENTS_PER_TERM)
      .map(segment => (term += segment));
  });
}

/**
 * Tests whether `term` starts with `prefix`, after at most `maxEditCount`
 * insertions, deletions, substitutions or transpositions.
 */
export function startsWithFuzzy(
  term: string,
  prefix: string,
  maxEditCount: number,
): boolean {
  if (term.startsWith(prefix)) {
    return true;
  }
  if (maxEditCount === 0) {
    return false;
  }
  let index = 0;
  while (term[index] === prefix[index]) {
    index += 1;
  }
  const matchesAfter = (termOffset: number, prefixOffset: number) =>
    startsWithFuzzy(
      term.slice(index + termOffset),
      prefix.slice(index + prefixOffset),
      maxEditCount - 1,
    );
  const isTransposed =
    term[index] === prefix[index + 1] && term[index + 1] === prefix[index];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    (isTransposed && matchesAfter(2, 2))
  );
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).map(compactText).filter(Boolean);
}
