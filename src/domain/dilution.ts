import { isDeveloperNamed } from './chemistry/developerName';
import { parseDecimal, roundToTenth, sum } from './numbers';
import { foldText } from './search/text';

/** A developer at a dilution, both as typed. */
export interface Solution {
  developer: string;
  dilution: string;
}

export interface Dilution {
  /** One entry, or part A and part B. */
  concentrateParts: number[];
  waterParts: number;
}

interface MixVolumes {
  concentrateMl: number[];
  waterMl: number;
}

/** A to F are Kodak's (J-24); G and H are in common use. */
const HC_110_WATER_PARTS: Partial<Record<string, number>> = {
  a: 15,
  b: 31,
  c: 19,
  d: 39,
  e: 47,
  f: 79,
  g: 119,
  h: 63,
};

const LETTER_PATTERN = /^(?:dil(?:ution|\.)?\s*)?([a-h])$/;
/** As in `B (1+31)` or `1+100 (stand)`. */
const PARENTHESIS_PATTERN = /^([^()]+)\(([^()]+)\)$/;
/** In the app's four languages, as `foldText` returns them. */
const STOCK_NAMES = [
  ...['stock', 'undiluted', 'stammlosung', 'unverdunnt'],
  ...['pur', 'non dilue', 'puro', 'sin diluir'],
];
const MAX_TEXT_LENGTH = 40;

function parseRatio(text: string): Dilution | null {
  const parts = text.split(/[+:]/).map(parseDecimal);
  if (parts.length > 3 || !parts.every(part => part !== null)) {
    return null;
  }
  const concentrateParts = parts.slice(0, -1);
  const waterParts = parts.at(-1) ?? 0;
  const isValid =
    concentrateParts.length > 0 &&
    concentrateParts.every(part => part > 0) &&
    waterParts >= 0;
  return isValid ? { concentrateParts, waterParts } : null;
}

function parseNotation(developer: string, text: string): Dilution | null {
  if (STOCK_NAMES.includes(text)) {
    return { concentrateParts: [1], waterParts: 0 };
  }
  const letterWaterParts =
    HC_110_WATER_PARTS[LETTER_PATTERN.exec(text)?.[1] ?? ''];
  if (letterWaterParts && isDeveloperNamed(developer, ['HC-110'], 'Kodak')) {
    return { concentrateParts: [1], waterParts: letterWaterParts };
  }
  return parseRatio(text);
}

/**
 * Returns null for text that is no dilution, or whose parenthesis contradicts
 * the rest. Such text never means stock.
 */
export function parseDilution(
  developer: string,
  dilution: string,
): Dilution | null {
  const text = foldText(dilution.trim());
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [, main = text, remark = ''] = PARENTHESIS_PATTERN.exec(text) ?? [];
  const parsed = parseNotation(developer, main.trim());
  const restated = parseNotation(developer, remark.trim());
  return parsed && restated && buildKey(parsed) !== buildKey(restated)
    ? null
    : parsed;
}

/** Returns the share of each concentrate in the mixed solution, from 0 to 1. */
export function computeConcentrateFractions(dilution: Dilution): number[] {
  const totalParts = sum(dilution.concentrateParts) + dilution.waterParts;
  return dilution.concentrateParts.map(parts => parts / totalParts);
}

function buildKey(dilution: Dilution): string {
  return computeConcentrateFractions(dilution).join();
}

/** Treats `B`, `1:31` and `1+31` of HC-110 as one dilution. */
export function isSameDilution(
  developer: string,
  first: string,
  second: string,
): boolean {
  const [firstKey, secondKey] = [first, second].map(text => {
    const dilution = parseDilution(developer, text);
    return dilution ? buildKey(dilution) : text.trim().toLowerCase();
  });
  return firstKey === secondKey;
}

/** Returns volumes to 0.1 ml, or null when `dilution` cannot be parsed. */
export function computeMixVolumes(
  developer: string,
  dilution: string,
  totalMl: number,
): MixVolumes | null {
  const parsed = parseDilution(developer, dilution);
  if (!parsed) {
    return null;
  }
  const concentrateMl = computeConcentrateFractions(parsed).map(fraction =>
    roundToTenth(totalMl * fraction),
  );
  const waterMl = Math.max(0, roundToTenth(totalMl - sum(concentrateMl)));
  return { concentrateMl, waterMl };
}
