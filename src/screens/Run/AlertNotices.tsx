import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatDuration } from '../../domain/duration';
import { computeAlertReachSeconds } from '../../domain/timer/notificationWindow';
import type { RunPlan } from '../../domain/timer/runPlan';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAlertProblem } from './useAlertProblem';

/** Says, before Start, where the alerts of `plan` could fail to reach the user. */
export function AlertNotices({ plan }: { plan: RunPlan }) {
  const { t } = useTranslation();
  const { pendingLimit, bypassesSilentMode } =
    useEnvironment().services.notifications.capabilities;
  const problem = useAlertProblem();
  const reachSeconds = useMemo(
    () => computeAlertReachSeconds(plan, pendingLimit),
    [plan, pendingLimit],
  );

  // Start explains and requests a permission that is still undetermined.
  if (problem && problem.cause !== 'undetermined') {
    return (
      <Banner
        icon={BellOff}
        title={t('run.alerts.foregroundOnly')}
        message={problem.message}
        action={problem.fix}
      />
    );
  }
  return (
    <>
      {reachSeconds !== null && (
        <Banner
          icon={BellRing}
          message={t('run.alerts.reach', {
            duration: formatDuration(reachSeconds),
          })}
        />
      )}
      {!bypassesSilentMode && (
        <Banner icon={VolumeX} message={t('run.alerts.mutedPhone')} />
      )}
    </>
  );
}
