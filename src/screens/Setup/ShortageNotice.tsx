import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { findConcentrateShortage } from '../../domain/chemistry/minimumConcentrate';
import type { RunPlan } from '../../domain/timer/runPlan';
import { usePreference } from '../../hooks/usePreference';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';

/** Warns of too little concentrate, and offers the volume that has enough. */
export function ShortageNotice({ plan }: { plan: RunPlan }) {
  const { t } = useTranslation();
  const { formatVolume } = useVolumeFormat();
  const [tank, setTank] = usePreference('tank');
  const { rollCount, adjustments } = plan.settings;
  const shortage =
    tank && findConcentrateShortage(plan, tank.volumeMl, rollCount);
  if (!shortage) {
    return null;
  }
  const { requiredVolumeMl, alternativePercent } = shortage;
  if (adjustments.percent >= (alternativePercent ?? Infinity)) {
    return null;
  }
  const volume = formatVolume(requiredVolumeMl);
  const sentences = [
    t('setup.shortage.message', {
      count: rollCount,
      minimum: formatVolume(shortage.minimumMl),
      source: shortage.source,
      volume,
    }),
    alternativePercent !== undefined &&
      t('setup.shortage.alternative', { percent: alternativePercent }),
  ];
  return (
    <Banner
      icon={TriangleAlert}
      title={t('setup.shortage.title', {
        amount: formatVolume(shortage.concentrateMl, 1),
      })}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('setup.shortage.use', { volume }),
        onPress: () => setTank({ presetId: null, volumeMl: requiredVolumeMl }),
      }}
    />
  );
}
