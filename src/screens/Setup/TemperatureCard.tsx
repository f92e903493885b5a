import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../domain/duration';
import {
  findAdjacentTemperature,
  listDevelopTimes,
} from '../../domain/setup/developTime';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { canCompensateTemperature } from '../../domain/temperature';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { changeTemperature } from '../../redux/setup/setupThunks';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { DevelopTimeCaption } from './DevelopTimeCaption';
import { TemperatureSheet } from './TemperatureSheet';

export function TemperatureCard({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTemperature } = useFormatters();
  const [isTyping, setIsTyping] = useState(false);
  const { combination, preferences } = run.input;
  const { tempC } = run.plan;
  const isCompensated = canCompensateTemperature(combination);
  const listedTimes = listDevelopTimes(combination);
  const label = t('setup.temperature.label');
  const temperatureText = formatTemperature(tempC, 1);
  const setTempC = (value: number) => dispatch(changeTemperature(value));

  function renderStepButton(direction: 1 | -1) {
    const adjacent = findAdjacentTemperature(
      combination,
      tempC,
      direction,
      preferences.unit,
    );
    return (
      (isCompensated || listedTimes.length > 1) && (
        <IconButton
          icon={direction === 1 ? Plus : Minus}
          variant="inset"
          label={t(direction === 1 ? 'common.increase' : 'common.decrease', {
            label,
          })}
          disabled={adjacent === null}
          onPress={() => adjacent !== null && setTempC(adjacent)}
        />
      )
    );
  }

  const reading = (
    <AppText variant="title" style={styles.centered}>
      {temperatureText}
    </AppText>
  );
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.stepper}>
          {renderStepButton(-1)}
          {isCompensated ? (
            <Touchable
              aria-label={`${label}, ${temperatureText}`}
              style={styles.reading}
              onPress={() => setIsTyping(true)}
            >
              {reading}
            </Touchable>
          ) : (
            <View style={styles.reading}>{reading}</View>
          )}
          {renderStepButton(1)}
        </View>
        <DevelopTimeCaption run={run} />
        {!isCompensated && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.centered}
          >
            {t('setup.temperature.listedOnly')}
          </AppText>
        )}
      </Card>
      {listedTimes.length > 1 && (
        <ChipRow>
          {listedTimes.map(time => (
            <Chip
              key={time.tempC}
              role="radio"
              label={`${formatTemperature(time.tempC)} · ${formatDuration(time.seconds)}`}
              isSelected={time.tempC === tempC}
              onPress={() => setTempC(time.tempC)}
            />
          ))}
        </ChipRow>
      )}
      {isTyping && (
        <TemperatureSheet
          initialTempC={tempC}
          onSubmit={setTempC}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 10 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  reading: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
