import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../domain/duration';
import type { PreparedStep } from '../../domain/setup/prepareRun';
import { useFormatters } from '../../hooks/useFormatters';
import { translateStepName } from '../../i18n/labels';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { StepSheet } from './StepSheet';

interface StepRowProps {
  step: PreparedStep;
  index: number;
  /** True for the step that a counted wash can replace. */
  isCountable: boolean;
  isCounted: boolean;
}

export function StepRow({ step, index, isCountable, isCounted }: StepRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { formatTemperatureRange } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = translateStepName(t, step.name);
  const time = isCounted
    ? t('setup.wash.counts')
    : formatDuration(step.seconds);
  const originalSeconds = step.lines[0]?.seconds ?? step.seconds;
  const isChanged = !isCounted && originalSeconds !== step.seconds;
  const details = [
    step.kind !== 'develop' &&
      step.tempC !== undefined &&
      formatTemperatureRange(step.tempC, step.tempCMax),
    isChanged &&
      t('setup.steps.was', { time: formatDuration(originalSeconds) }),
    isCounted && t('setup.wash.counted'),
  ].filter(Boolean);
  const caption = details.length > 0 && (
    <AppText variant="caption" color="secondaryText" style={styles.caption}>
      {details.join(' · ')}
    </AppText>
  );

  return (
    <>
      <Touchable
        aria-label={[name, time, ...details].join(', ')}
        style={styles.row}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          {!isLargeText && caption}
        </View>
        <View style={[styles.time, isChanged && styles.changedTime]}>
          <AppText variant="label" color={isChanged ? 'accentText' : 'text'}>
            {time}
          </AppText>
        </View>
        {isLargeText && caption}
      </Touchable>
      {isSheetOpen && (
        <StepSheet
          step={step}
          index={index}
          isCountable={isCountable}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    row: {
      minHeight: 46,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'flex-end',
      columnGap: 12,
      paddingVertical: 6,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 60 * fontScale },
    caption: { width: '100%' },
    time: {
      minWidth: 70,
      alignItems: 'flex-end',
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: RADII.chip,
      backgroundColor: colors.background,
    },
    changedTime: { backgroundColor: colors.accentTint },
  }),
);
