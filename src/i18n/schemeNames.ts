import type { TFunction } from 'i18next';
import type { AgitationScheme } from '../domain/agitationScheme';
import { en } from './locales/en';

type GenericSlug = keyof typeof en.catalogue.schemeNames;

function isGenericSlug(slug: string): slug is GenericSlug {
  return Object.hasOwn(en.catalogue.schemeNames, slug);
}

/** Translates the catalogue's descriptive names; keeps brands and users' names. */
export function translateSchemeName(
  t: TFunction,
  { name, slug }: Pick<AgitationScheme, 'name'> & { slug?: string },
): string {
  return slug !== undefined && isGenericSlug(slug)
    ? t(`catalogue.schemeNames.${slug}`)
    : name;
}
