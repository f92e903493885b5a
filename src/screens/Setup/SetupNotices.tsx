import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { hasCapacityFor } from '../../domain/chemistry/batch';
import { formatDuration } from '../../domain/duration';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import {
  listCautions,
  listWarnings,
  type SetupWarning,
  SHORT_TIME_SECONDS,
} from '../../domain/setup/warnings';
import { RELIABLE_RANGE_C } from '../../domain/temperature';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useFormatters } from '../../hooks/useFormatters';
import { changeAdjustments, chooseBatch } from '../../redux/setup/setupThunks';

/** The warnings of a setup, and what the source says about its time. */
export function SetupNotices({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useEnvironment().services;
  const { formatTemperatureRange } = useFormatters();
  const { seconds, published } = run.developTime;
  const values = {
    range: formatTemperatureRange(RELIABLE_RANGE_C.min, RELIABLE_RANGE_C.max),
    batch: run.input.settings.batch?.name,
    shortTime: formatDuration(SHORT_TIME_SECONDS),
  };
  const dismissals: Partial<Record<SetupWarning, () => void>> = {
    pushUnavailable: () => dispatch(changeAdjustments({ pushStops: 0 })),
    batchUnavailable: () => dispatch(chooseBatch(null)),
  };
  const suggestedBatch = run.batch
    ? undefined
    : run.usableBatches.find(batch => hasCapacityFor(batch, 1));
  return (
    <>
      {suggestedBatch && (
        <Banner
          icon={FlaskConical}
          message={t('setup.batch.suggestion', { name: suggestedBatch.name })}
          action={{
            label: t('setup.batch.use'),
            onPress: () => dispatch(chooseBatch(suggestedBatch)),
          }}
        />
      )}
      {listWarnings(run, clock.getNowMs()).map(warning => {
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
