import { memo } from 'react';
import { BelowFold } from '../../components/BelowFold';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { AuthorChangeCheck } from '../Community/SavedCopyNotices';
import { AlertNotices } from '../Run/AlertNotices';
import { CombinationCard } from './CombinationCard';
import { DerivationSection } from './DerivationSection';
import { MixCard } from './MixCard';
import { OptionsCard } from './OptionsCard';
import { SetupNotices } from './SetupNotices';
import { StepsSection } from './StepsSection';
import { TemperatureCard } from './TemperatureCard';

interface SetupSectionsProps {
  run: PreparedRun;
  onChoose: () => void;
}

/** Memoized, so that starting the run does not render them again. */
export const SetupSections = memo(function SetupSectionsContent({
  run,
  onChoose,
}: SetupSectionsProps) {
  return (
    <>
      <AuthorChangeCheck combination={run.input.combination} />
      <CombinationCard run={run} onPress={onChoose} />
      <TemperatureCard run={run} />
      <SetupNotices run={run} />
      <MixCard run={run} />
      <AlertNotices plan={run.plan} />
      <BelowFold>
        <StepsSection run={run} />
        <OptionsCard key={run.plan.combinationId} run={run} />
        <DerivationSection run={run} />
      </BelowFold>
    </>
  );
});
