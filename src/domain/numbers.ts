/** At most nine whole digits, so that the result is always exact and finite. */
const DECIMAL_PATTERN = /^[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)$/;

/** Parses a number written with a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(normalized)
    ? Number(normalized.replace(',', '.'))
    : null;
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
