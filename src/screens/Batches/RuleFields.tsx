import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NumberField } from '../../components/fields/NumberField';
import { VolumeField } from '../../components/fields/VolumeField';
import {
  BATCH_LIMITS,
  ruleInputSchema,
  type RuleValues,
} from '../../domain/chemistry/batchInput';
import { type Bath, BATHS } from '../../domain/chemistry/reuseRule';
import { ExtensionCard, type ExtensionValues } from './ExtensionCard';

interface RuleFieldsProps {
  rule: RuleValues;
  onChange: (rule: RuleValues) => void;
}

export function RuleFields({ rule, onChange }: RuleFieldsProps) {
  const { t } = useTranslation();
  const isInvalid = (name: keyof RuleValues) =>
    !ruleInputSchema.shape[name].safeParse(rule[name]).success;
  const rollCountError = t(
    'chemistry.errors.wholeNumber',
    BATCH_LIMITS.rollCount,
  );
  const findExtension = (bath: Bath) =>
    rule.extensions.find(extension => extension.bath === bath);

  function replaceExtension(replacedBath: Bath, extension?: ExtensionValues) {
    const extensions = BATHS.flatMap(
      bath => (bath === replacedBath ? extension : findExtension(bath)) ?? [],
    );
    onChange({ ...rule, extensions });
  }

  return (
    <>
      <Card>
        <VolumeField
          label={t('chemistry.rule.volume')}
          hint={t('chemistry.rule.volumeHint')}
          value={rule.volumeMl}
          isInvalid={isInvalid('volumeMl')}
          onChange={volumeMl => onChange({ ...rule, volumeMl })}
        />
        <NumberField
          inputMode="numeric"
          label={t('chemistry.rule.capacityField')}
          hint={t('chemistry.rule.capacityHint')}
          error={isInvalid('capacityRolls') ? rollCountError : undefined}
          value={rule.capacityRolls}
          onChange={capacityRolls => onChange({ ...rule, capacityRolls })}
        />
        <NumberField
          inputMode="numeric"
          label={t('chemistry.rule.rollsPerStage')}
          error={isInvalid('rollsPerStage') ? rollCountError : undefined}
          value={rule.rollsPerStage}
          onChange={rollsPerStage => onChange({ ...rule, rollsPerStage })}
        />
      </Card>
      {BATHS.map(bath => (
        <ExtensionCard
          key={bath}
          bath={bath}
          rollsPerStage={rule.rollsPerStage || 1}
          extension={findExtension(bath)}
          onChange={extension => replaceExtension(bath, extension)}
        />
      ))}
    </>
  );
}
