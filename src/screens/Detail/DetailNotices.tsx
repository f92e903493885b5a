import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Combination } from '../../domain/combination';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsRetired } from '../../redux/catalogue/selectors';
import { SavedCopyNotices } from '../Community/SavedCopyNotices';

export function DetailNotices({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const isRetired = useAppSelector(state =>
    selectIsRetired(state, combination),
  );
  const caution = combination.publication?.caution;
  return (
    <>
      <SavedCopyNotices combination={combination} />
      {isRetired && (
        <Banner
          icon={Archive}
          title={t('detail.retired.title')}
          message={t('detail.retired.message')}
        />
      )}
      {caution ? (
        <Banner
          icon={TriangleAlert}
          title={t('detail.caution')}
          message={caution}
        />
      ) : null}
    </>
  );
}
