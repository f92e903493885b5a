function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s().+-]/g, '');
}

/**
 * Compares typed text with known names, ignoring case, spaces and punctuation.
 * `developer` may begin with `manufacturer`, as in `Kodak HC110`.
 */
export function isDeveloperNamed(
  developer: string,
  names: string[],
  manufacturer = '',
): boolean {
  const normalized = normalizeName(developer);
  return names.some(
    name =>
      normalized === normalizeName(name) ||
      normalized === normalizeName(manufacturer + name),
  );
}
