import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { SelectRow } from '../../components/rows/SelectRow';
import { StepperRow } from '../../components/rows/StepperRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import {
  computePushedEi,
  MAX_ROTARY_REDUCTION_PERCENT,
} from '../../domain/setup/adjustments';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { useAppDispatch } from '../../hooks/useAppStore';
import { changeAdjustments } from '../../redux/setup/setupThunks';
import { describePush } from './setupLabels';

export function PushRow({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ei } = run.input.combination;
  const stopCounts = [0, ...run.pushPullTimes.map(time => time.stops)];
  const options = stopCounts
    .sort((a, b) => a - b)
    .map(stops => ({
      value: stops,
      label: describePush(t, stops),
      description: t('catalogue.ei', { ei: computePushedEi(ei, stops) }),
    }));
  return (
    <SelectRow
      label={t('setup.push.label')}
      description={t('setup.push.description')}
      options={options}
      value={run.plan.settings.adjustments.pushStops}
      onChange={pushStops => dispatch(changeAdjustments({ pushStops }))}
    />
  );
}

export function RotaryRow({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const label = t('setup.rotary.label');
  if (run.input.combination.publication?.rotary) {
    return <Row label={label} description={t('setup.rotary.published')} />;
  }
  return (
    <SwitchRow
      label={label}
      description={t('setup.rotary.description')}
      isOn={run.plan.settings.adjustments.rotary}
      onChange={rotary => dispatch(changeAdjustments({ rotary }))}
    />
  );
}

export function RotaryReductionRow({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const percent = run.plan.settings.adjustments.rotaryReductionPercent;
  return (
    <StepperRow
      label={t('setup.rotary.reduction')}
      description={t('setup.rotary.reductionDescription')}
      value={percent}
      valueText={
        percent === 0 ? t('common.off') : t('common.percent', { percent })
      }
      min={0}
      max={MAX_ROTARY_REDUCTION_PERCENT}
      step={5}
      onChange={rotaryReductionPercent =>
        dispatch(changeAdjustments({ rotaryReductionPercent }))
      }
    />
  );
}
