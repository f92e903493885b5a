import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/rows/Row';
import { Tag } from '../../components/Tag';
import {
  computeCapacity,
  listStages,
  type RuleUsage,
  type Stage,
} from '../../domain/chemistry/reuseRule';
import { useFormatters } from '../../hooks/useFormatters';
import { describeExtensions } from './batchLabels';

const VISIBLE_STAGE_COUNT = 4;

/** The capacity of a batch, and its times around the next roll. */
export function RuleTable({ usage }: { usage: RuleUsage }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const capacity = computeCapacity(usage);
  const nextRoll = usage.developedRollCount + 1;

  function describeStage({ firstRoll }: Stage): string {
    const stageUsage = { ...usage, developedRollCount: firstRoll - 1 };
    return (
      describeExtensions(t, stageUsage, formatNumber).join('\n') ||
      t('chemistry.rule.unchanged')
    );
  }

  function renderStage(stage: Stage) {
    const { firstRoll, lastRoll } = stage;
    const isNext = nextRoll >= firstRoll && nextRoll <= lastRoll;
    return (
      <Row
        key={firstRoll}
        label={t(
          firstRoll === lastRoll
            ? 'chemistry.rule.roll'
            : 'chemistry.rule.rollRange',
          { firstRoll, lastRoll },
        )}
        description={describeStage(stage)}
        control={isNext ? <Tag label={t('chemistry.rule.next')} /> : undefined}
      />
    );
  }

  return (
    <RowCard>
      <Row
        label={t('chemistry.rule.capacity')}
        value={
          capacity === null
            ? t('chemistry.rule.noCapacity')
            : t('chemistry.rolls', { count: capacity })
        }
      />
      {listStages(usage, VISIBLE_STAGE_COUNT).map(renderStage)}
    </RowCard>
  );
}
