import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NumberField } from '../../components/fields/NumberField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/rows/SwitchRow';
import {
  BATCH_LIMITS,
  incrementRule,
  type RuleValues,
} from '../../domain/chemistry/batchInput';
import { type Bath, EXTENSION_UNITS } from '../../domain/chemistry/reuseRule';

export type ExtensionValues = RuleValues['extensions'][number];

interface IncrementFieldsProps {
  extension: ExtensionValues;
  rollsPerStage: number;
  onChange: (increments: ExtensionValues['increments']) => void;
}

function IncrementFields({
  extension: { unit, increments },
  rollsPerStage,
  onChange,
}: IncrementFieldsProps) {
  const { t } = useTranslation();
  const rangeError = t('chemistry.errors.range', BATCH_LIMITS.increment);
  return increments.map((increment, index) => {
    const isLast = index === increments.length - 1;
    return (
      <NumberField
        key={index}
        label={t('chemistry.rule.increment', {
          count: (index + 1) * rollsPerStage,
        })}
        suffix={unit === 'percent' ? '%' : t('common.secondsUnit')}
        hint={isLast ? t('chemistry.rule.incrementHint') : undefined}
        error={
          incrementRule.safeParse(increment).success ? undefined : rangeError
        }
        value={increment}
        onChange={value =>
          onChange(
            increments.map((other, at) => (at === index ? value : other)),
          )
        }
        trailing={
          isLast &&
          index > 0 && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('chemistry.rule.removeIncrement')}
              onPress={() => onChange(increments.slice(0, -1))}
            />
          )
        }
      />
    );
  });
}

interface ExtensionCardProps {
  bath: Bath;
  rollsPerStage: number;
  /** Undefined while the rule leaves this bath unchanged. */
  extension?: ExtensionValues;
  onChange: (extension?: ExtensionValues) => void;
}

export function ExtensionCard({
  bath,
  rollsPerStage,
  extension,
  onChange,
}: ExtensionCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, extension && styles.expanded]}>
      <SwitchRow
        label={t(`chemistry.rule.extend.${bath}`)}
        isOn={extension !== undefined}
        onChange={isOn =>
          onChange(
            isOn ? { bath, unit: 'percent', increments: [0] } : undefined,
          )
        }
      />
      {extension && (
        <>
          <SegmentedControl
            label={t('setup.unit')}
            options={EXTENSION_UNITS.map(value => ({
              value,
              label: t(`chemistry.rule.units.${value}`),
            }))}
            value={extension.unit}
            onChange={unit => onChange({ ...extension, unit })}
          />
          <IncrementFields
            extension={extension}
            rollsPerStage={rollsPerStage}
            onChange={increments => onChange({ ...extension, increments })}
          />
          {extension.increments.length < BATCH_LIMITS.incrementCount && (
            <Button
              isCompact
              variant="plain"
              icon={Plus}
              label={t('chemistry.rule.addIncrement')}
              onPress={() =>
                onChange({
                  ...extension,
                  increments: [...extension.increments, 0],
                })
              }
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  expanded: { paddingBottom: 8 },
});
