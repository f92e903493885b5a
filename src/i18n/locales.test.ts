import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(
  node: object | string,
  key = '',
): Record<string, string[]> {
  if (typeof node === 'string') {
    return { [key]: [...new Set(node.match(/{{\w+}}/g))].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([name, child]) =>
      listPlaceholders(child, `${key}.${name}`),
    ),
  );
}

test.each(Object.entries({ de, fr, es }))(
  '%s has the keys and placeholders of English',
  (_language, strings) => {
    expect(listPlaceholders(strings)).toEqual(listPlaceholders(en));
  },
);
