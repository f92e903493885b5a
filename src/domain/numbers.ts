/** At most nine whole digits, so that the result is always exact and finite. */
const DECIMAL_PATTERN = /^[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)$/;

/** Parses a number written with a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(normalized)
    ? Number(normalized.replace(',', '.'))
    : null;
}

/**
 * Parses a number field's text, which may end in the field's own `unit`. In an
 * integer field, `1.000` and `1,600` have a thousands separator.
 */
export function parseFieldNumber(
  text: string,
  { unit = '', isInteger = false },
): number | null {
  const [, numberText = '', typedUnit = ''] =
    /^(.*?)\s*([a-z°%][a-z°% ]*)?$/.exec(text.trim().toLowerCase()) ?? [];
  const stripDegrees = (name: string) => name.replace(/[° ]/g, '');
  if (
    !['', stripDegrees(unit.toLowerCase())].includes(stripDegrees(typedUnit))
  ) {
    return null;
  }
  const isGrouped = isInteger && /^[1-9]\d?[.,'’\s]\d{3}$/.test(numberText);
  return parseDecimal(isGrouped ? numberText.replace(/\D/, '') : numberText);
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
