import { compactText } from '../search/text';

/**
 * Compares typed text with known names, ignoring case, spaces and punctuation.
 * `developer` may begin with `manufacturer`, as in `Kodak HC110`.
 */
export function isDeveloperNamed(
  developer: string,
  names: string[],
  manufacturer = '',
): boolean {
  const compactName = compactText(developer);
  return names.some(
    name =>
      compactName === compactText(name) ||
      compactName === compactText(manufacturer + name),
  );
}
