import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatDuration } from '../../domain/duration';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { listCautions, listWarnings } from '../../domain/setup/warnings';
import { RELIABLE_RANGE_C } from '../../domain/temperature';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { changeAdjustments } from '../../redux/setup/setupThunks';
import { setupChanged } from '../../redux/slices/setupSlice';

/** The warnings of a setup, and what the source says about its time. */
export function SetupNotices({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTemperatureRange } = useFormatters();
  const { seconds, published } = run.developTime;
  const values = {
    range: formatTemperatureRange(RELIABLE_RANGE_C.min, RELIABLE_RANGE_C.max),
    batch: run.input.settings.batch?.name,
  };
  const dismissals: Partial<Record<string, () => void>> = {
    pushUnavailable: () => dispatch(changeAdjustments({ pushStops: 0 })),
    batchUnavailable: () => dispatch(setupChanged({ batch: null })),
  };
  return (
    <>
      {listWarnings(run).map(warning => {
        const onPress = dismissals[warning];
        return (
          <Banner
            key={warning}
            icon={TriangleAlert}
            title={
              warning === 'outsideReliableRange'
                ? t('common.outsideReliableRange')
                : undefined
            }
            message={t(`setup.warnings.${warning}`, values)}
            action={onPress && { label: t('common.dismiss'), onPress }}
          />
        );
      })}
      {listCautions(run).map(caution => (
        <Banner
          key={caution}
          icon={TriangleAlert}
          title={t('setup.caution')}
          message={caution}
        />
      ))}
      {published?.secondsMax !== undefined && (
        <Banner
          message={t('setup.publishedRange', {
            min: formatDuration(seconds),
            max: formatDuration(published.secondsMax),
          })}
        />
      )}
    </>
  );
}
