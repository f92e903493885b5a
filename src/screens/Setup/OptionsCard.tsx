import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Touchable } from '../../components/Touchable';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { usePreference } from '../../hooks/usePreference';
import { PushRow, RotaryReductionRow, RotaryRow } from './AdjustmentRows';
import { BatchRow } from './BatchRow';
import { CountedWashRow } from './CountedWashRow';
import { PercentRow } from './PercentRow';
import { RollCountRow } from './RollCountRow';

/** The advanced choices. While collapsed, it shows only those in use. */
export function OptionsCard({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasTicks, setHasTicks] = usePreference('inversionTicks');
  const { adjustments } = run.plan.settings;

  return (
    <RowCard>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row
          label={t('setup.options.label')}
          description={t('setup.options.description')}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color="secondaryText"
            />
          }
        />
      </Touchable>
      {(isExpanded || run.usableBatches.length > 0) && <BatchRow run={run} />}
      {run.batch && <RollCountRow />}
      {run.pushPullTimes.length > 0 &&
        (isExpanded || adjustments.pushStops !== 0) && <PushRow run={run} />}
      {(isExpanded || adjustments.percent !== 0) && (
        <PercentRow percent={adjustments.percent} />
      )}
      {(isExpanded || adjustments.rotary) && <RotaryRow run={run} />}
      {adjustments.rotary && run.isRotaryReducible && (
        <RotaryReductionRow run={run} />
      )}
      {isExpanded && run.washIndex !== -1 && <CountedWashRow />}
      {(isExpanded || hasTicks) && (
        <SwitchRow
          label={t('setup.ticks.label')}
          description={t('setup.ticks.description')}
          isOn={hasTicks}
          onChange={setHasTicks}
        />
      )}
    </RowCard>
  );
}
