import { useTranslation } from 'react-i18next';
import {
  describeEiChange,
  useBoxIso,
} from '../../components/combination/useCombinationTags';
import { TagList } from '../../components/Tag';
import type { Combination } from '../../domain/combination';
import { isStandDevelopment } from '../../domain/combinationTraits';

export function DetailTags({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const boxIso = useBoxIso(combination);
  const push = describeEiChange(t, combination.ei, boxIso);
  const labels = [
    t(`common.sources.${combination.source}`),
    t(`common.processes.${combination.process}`),
    boxIso !== undefined &&
      (push ? t('detail.pushFrom', { push, boxIso }) : t('detail.boxSpeed')),
    combination.publication?.rotary && t('detail.rotary'),
    isStandDevelopment(combination) && t('catalogue.tags.stand'),
  ];
  return <TagList labels={labels.filter(label => typeof label === 'string')} />;
}
