import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { type Combination, FILM_FORMATS } from '../../domain/combination';
import {
  isStandDevelopment,
  listFormats,
} from '../../domain/combinationTraits';
import { computePushStops, findFilm, formatStops } from '../../domain/exposure';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

/** Returns undefined for a film that the catalogue does not know. */
export function useBoxIso(combination: Combination): number | undefined {
  const { films } = useAppSelector(selectCatalogueReference);
  return findFilm(films, combination)?.boxIso;
}

/** Returns, for example, `Push +2`, or undefined at box speed. */
export function describeEiChange(
  t: TFunction,
  ei: number,
  boxIso = ei,
): string | undefined {
  const stops = computePushStops(ei, boxIso);
  return stops === 0
    ? undefined
    : t(stops > 0 ? 'catalogue.tags.push' : 'catalogue.tags.pull', {
        stops: formatStops(stops),
      });
}

export function describeFormats(
  t: TFunction,
  combination: Combination,
): string {
  const formats = listFormats(combination);
  return formats.length === FILM_FORMATS.length
    ? t('catalogue.tags.anyFormat')
    : formats.map(format => t(`common.formats.${format}`)).join(', ');
}

/** Returns the labels that tell similar records apart. */
export function useCombinationTags(combination: Combination): string[] {
  const { t } = useTranslation();
  const boxIso = useBoxIso(combination);
  return [
    describeFormats(t, combination),
    combination.process !== 'bw' &&
      t(`common.processes.${combination.process}`),
    describeEiChange(t, combination.ei, boxIso),
    combination.publication?.rotary && t('catalogue.tags.rotary'),
    isStandDevelopment(combination) && t('catalogue.tags.stand'),
    Boolean(combination.publication?.caution) && t('detail.caution'),
  ].filter(label => typeof label === 'string');
}
