import { parseDuration } from '../duration';
import { INPUT_LIMITS } from '../editing/limits';
import { parseDecimal } from '../numbers';
import type { CellResult } from './cellResult';
import type { HeaderUnit } from './columns';

/** What the header and the other cells of a column reveal about its notation. */
export interface TimeNotation {
  unit: 'hours' | 'minutes' | 'seconds';
  /** Digits after a point are ambiguous: `9.50` may stand for 9:50. */
  mayHoldSeconds: boolean;
  /** A spreadsheet read `m:ss` as hours and minutes. */
  isConverted: boolean;
}

const SECONDS_PER_UNIT = { hours: 3600, minutes: 60, seconds: 1 };

const TIME_OF_DAY_PATTERN =
  /^(?:[\d./-]{8,10}[ t])?(\d{1,3}):([0-5]\d)(:00)?(?: ?([ap])\.? ?m\.?)?$/;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const WORDED_PATTERN = new RegExp(
  `^(?:${NUMBER} ?(?:h|hrs?|hours?|std|stunden?|heures?|horas?)\\.? ?)?` +
    `(?:${NUMBER} ?(?:m|mn|mins?|minutes?|minuten|minutos?|['′’])\\.? ?)?` +
    `(?:${NUMBER} ?(s|secs?|seconds?|sek|sekunden|secondes?|seg|segundos?|["″”]|'')?\\.?)?$`,
);

const MINUTES_SUFFIX = / ?(?:m|mn|mins?|minutes?|minuten|minutos?)\.?$/;
const FRACTIONS: Record<string, number> = { '¼': 15, '½': 30, '¾': 45 };

/**
 * Reads what a spreadsheet makes of a typed `a:bb`, such as `09:45:00` or
 * `1:00:00 PM`, back to `a` and `bb`. Returns null for any other text.
 */
export function parseConvertedPair(text: string): [number, number] | null {
  const match = TIME_OF_DAY_PATTERN.exec(
    text.toLowerCase().replace(/\s+/g, ' '),
  );
  if (!match) {
    return null;
  }
  const [, first, second, zeroSeconds, meridiem] = match;
  if (!zeroSeconds && !meridiem) {
    return null;
  }
  const hours = meridiem
    ? (Number(first) % 12) + (meridiem === 'p' ? 12 : 0)
    : Number(first);
  return [hours, Number(second)];
}

/** Returns both readings of an `h:mm:00` cell, in seconds. */
function parseConvertedTime(text: string) {
  const pair = parseConvertedPair(text);
  const typedSeconds = pair && pair[0] * 60 + pair[1];
  return typedSeconds === null
    ? null
    : { typedSeconds, literalSeconds: typedSeconds * 60 };
}

/** Returns the hundredths of `9.3` or `9,30`, and null for any other text. */
function parseHundredths(text: string): number | null {
  const digits = /^\d+[.,](\d{1,2})$/.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.padEnd(2, '0'));
}

export function detectTimeNotation(
  units: HeaderUnit[],
  cells: string[],
): TimeNotation {
  const unit = (['hours', 'minutes', 'seconds'] as const).find(name =>
    units.includes(name),
  );
  const fractions = cells.map(
    cell =>
      parseHundredths(cell.toLowerCase().replace(MINUTES_SUFFIX, '')) ?? 0,
  );
  const isDecimal =
    units.includes('decimal') || fractions.some(hundredths => hundredths >= 60);
  // Quarters are the usual decimal notation; `9.30` may well stand for 9:30.
  const suggestsSeconds =
    units.includes('seconds') ||
    fractions.some(hundredths => hundredths % 25 !== 0);
  return {
    unit: unit ?? 'minutes',
    mayHoldSeconds: suggestsSeconds && !isDecimal,
    isConverted: cells.some(
      cell =>
        (parseConvertedTime(cell)?.literalSeconds ?? 0) >
        INPUT_LIMITS.baseSeconds.max,
    ),
  };
}

function parseMinutes(
  text: string,
  minutes: number,
  mayHoldSeconds: boolean,
): CellResult<number> {
  const seconds = Math.round(minutes * 60);
  const hundredths = parseHundredths(text) ?? 0;
  if (mayHoldSeconds && hundredths > 0) {
    const clockSeconds = Math.floor(minutes) * 60 + hundredths;
    return { error: 'ambiguousTime', readings: [clockSeconds, seconds] };
  }
  return { value: seconds, isInterpreted: !Number.isInteger(minutes) };
}

/** Parses `9 min 45 s`, `9'45"`, `1h15` or `585 s`. */
function parseWordedTime(text: string): CellResult<number> {
  const [, hours, minutes, last, secondsUnit] = WORDED_PATTERN.exec(text) ?? [];
  if (!hours && !minutes && !last) {
    return { error: 'invalidTime' };
  }
  const parsePart = (part = '0') => parseDecimal(part) ?? NaN;
  const isLastMinutes = hours && !minutes && !secondsUnit;
  return {
    value: Math.round(
      parsePart(hours) * 3600 +
        parsePart(minutes) * 60 +
        parsePart(last) * (isLastMinutes ? 60 : 1),
    ),
  };
}

/** Parses a develop time to seconds. A cell with two readings is an error. */
export function parseTimeCell(
  cell: string,
  notation: TimeNotation,
): CellResult<number> {
  const fullText = cell.toLowerCase().replace(/\s+/g, ' ');
  const converted = parseConvertedTime(fullText);
  if (converted) {
    const { typedSeconds, literalSeconds } = converted;
    if (literalSeconds > INPUT_LIMITS.baseSeconds.max) {
      return { value: typedSeconds, isInterpreted: true };
    }
    return notation.isConverted && typedSeconds >= INPUT_LIMITS.baseSeconds.min
      ? { error: 'ambiguousTime', readings: [typedSeconds, literalSeconds] }
      : { value: literalSeconds };
  }

  const text = fullText.replace(MINUTES_SUFFIX, '');
  const unit = text === fullText ? notation.unit : 'minutes';
  if (text.includes(':')) {
    const seconds = parseDuration(text.replace(/[.,]0+$/, ''));
    const isHoursAndMinutes = unit === 'hours' && text.split(':').length === 2;
    return seconds === null
      ? { error: 'invalidTime' }
      : { value: isHoursAndMinutes ? seconds * 60 : seconds };
  }

  const [, wholeMinutes, fraction = ''] = /^(\d+) ?([¼½¾])$/.exec(text) ?? [];
  if (wholeMinutes && unit === 'minutes') {
    return { value: Number(wholeMinutes) * 60 + (FRACTIONS[fraction] ?? 0) };
  }

  const number = parseDecimal(text);
  if (number === null) {
    return parseWordedTime(fullText);
  }
  if (unit !== 'minutes') {
    return { value: Math.round(number * SECONDS_PER_UNIT[unit]) };
  }
  // Spreadsheets hold a time as a fraction of a day: 12:00 is 0.5.
  return text === fullText && number > 0 && number < 1
    ? { error: 'convertedCell' }
    : parseMinutes(text, number, notation.mayHoldSeconds);
}
