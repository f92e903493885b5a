import type { FilmFormat, Process } from '../combination';
import { parseDecimal } from '../numbers';
import { compactText } from '../search/text';
import { convertToCelsius } from '../temperature';
import type { CellResult } from './cellResult';
import { type HeaderUnit, invertNameLists } from './columns';
import { parseConvertedPair } from './parseTimeCell';

/** No film is developed outside this range, which is 39 to 122 °F. */
const PLAUSIBLE_RANGE_C = { min: 4, max: 50 };

const FORMAT_BY_NAME = invertNameLists<FilmFormat>({
  '35mm': '35mm, 35, 135, kb, kleinbild, 24x36',
  '120':
    '120, 120mm, 220, mediumformat, mittelformat, rollfilm, moyenformat, formatomedio',
  sheet:
    'sheet, sheets, sheetfilm, largeformat, 4x5, 5x4, 5x7, 8x10, 9x12, planfilm, grandformat, hoja, hojas, placa, placas, granformato',
  other: 'other, 110, 126, 127, andere, anderes, sonstige, autre, otro',
});

const PROCESS_BY_NAME = invertNameLists<Process>({
  bw: 'bw, bandw, blackwhite, blackandwhite, sw, schwarzweiss, nb, noiretblanc, bn, byn, blancoynegro',
  c41: 'c41',
  e6: 'e6',
});

function isPlausible(tempC: number): boolean {
  return tempC >= PLAUSIBLE_RANGE_C.min && tempC <= PLAUSIBLE_RANGE_C.max;
}

/** Without a unit in the cell or header, only one of °C and °F may be plausible. */
export function parseTemperatureCell(
  cell: string,
  headerUnits: HeaderUnit[],
): CellResult<number> {
  const [, numberText = '', cellUnit] =
    /^([\d.,]+) ?(?:°|O|DEG|GRAD)? ?(?:°? ?([CF]))?$/.exec(
      cell.normalize('NFKC').toUpperCase(),
    ) ?? [];
  const number = parseDecimal(numberText);
  if (number === null) {
    return { error: 'invalidTemperature' };
  }
  const units = ['C', 'F'] as const;
  const statedUnits = units.filter(unit =>
    cellUnit ? unit === cellUnit : headerUnits.includes(unit),
  );
  const isStated = statedUnits.length === 1;
  const [unit, otherUnit] = (isStated ? statedUnits : units).filter(candidate =>
    isPlausible(convertToCelsius(number, candidate)),
  );
  if (!unit) {
    return { error: 'implausibleTemperature' };
  }
  // Colour processes run at up to 45 °C, and no process runs below 45 °F.
  return otherUnit && number > 45
    ? { error: 'missingUnit' }
    : {
        value: convertToCelsius(number, unit),
        isInterpreted: !isStated && (unit === 'F' || otherUnit !== undefined),
      };
}

/** Parses `400`, `ISO 400/27°`, `400.0` or `1,600`. */
export function parseEiCell(cell: string): CellResult<number> {
  const [, digits] =
    /^(?:(?:ei|ie|iso|asa)\s?)?(\d{1,2}[.,'’\s]\d{3}|\d{1,6})(?:[.,]0{1,2}|\/\d{1,2}°?)?(?:\s?(?:iso|asa))?$/i.exec(
      cell,
    ) ?? [];
  return digits
    ? { value: Number(digits.replace(/\D/g, '')) }
    : { error: 'invalidEi' };
}

/** Restores a ratio that a spreadsheet read as a time: `01:01:00` was `1:1`. */
export function parseDilutionCell(cell: string): CellResult<string> {
  const pair = parseConvertedPair(
    /^(0\d:\d\d|\d:0\d)$/.test(cell) ? `${cell}:00` : cell,
  );
  if (pair?.[0] === 1) {
    return { value: `1:${pair[1]}`, isInterpreted: true };
  }
  const isDayFraction = /^0[.,]\d{4,}$/.test(cell);
  const isDate =
    /^(\d{1,2}[-. ]+[a-z]{3}|[a-z]{3}[-. ]+\d{2}|\d+([./-])\d+\2\d{2,4})$/i.test(
      cell,
    );
  // Any other first part may hold a carry: `1:100` becomes `02:40:00`.
  return pair || isDayFraction || isDate
    ? { error: 'convertedCell' }
    : { value: cell };
}

export function parseFormatCell(cell: string): CellResult<FilmFormat> {
  const value = FORMAT_BY_NAME.get(compactText(cell.replace(/[.,]0+$/, '')));
  return value ? { value } : { error: 'invalidFormat' };
}

export function parseProcessCell(cell: string): CellResult<Process> {
  const value = PROCESS_BY_NAME.get(compactText(cell));
  return value ? { value } : { error: 'invalidProcess' };
}

/** Returns the colour process that a developer's name states, if any. */
export function findNamedProcess(developer: string): Process | undefined {
  const [, name = ''] = /\b(c[ -]?41|e[ -]?6)\b/i.exec(developer) ?? [];
  return PROCESS_BY_NAME.get(compactText(name));
}
