import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StepperRowProps {
  label: string;
  description?: string;
  value: number;
  /** `value` as the user reads it, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  label,
  description,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          variant="inset"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <AppText variant="subheading" aria-live="polite" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon={Plus}
          variant="inset"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  // The texts take the spare width, so the stepper grows only on its own line.
  texts: { flexGrow: 1000, flexShrink: 1, flexBasis: 130, gap: 2 },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  value: { minWidth: 56, textAlign: 'center' },
});
