import SunDim from 'lucide-react-native/icons/sun-dim';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { SliderRow } from '../../components/rows/SliderRow';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { PREFERENCE_RANGES, RUN_COLORS } from '../../domain/preferences';
import { usePreference } from '../../hooks/usePreference';
import { buildDarkroomPalette } from '../../theme/palettes';
import { useStyles } from './SettingsScreen.styles';

const SAMPLE_COUNTDOWN = '8:41';

export function DarkroomSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedColor, setColor] = usePreference('color');
  const [brightness, setBrightness] = usePreference('brightness');

  return (
    <Section
      title={t('settings.darkroom.title')}
      footnote={t('settings.darkroom.footnote')}
    >
      <RowCard>
        <View
          role="radiogroup"
          aria-label={t('settings.darkroom.color')}
          style={styles.runColors}
        >
          {RUN_COLORS.map(color => {
            const palette = buildDarkroomPalette(color, brightness);
            const isSelected = color === selectedColor;
            const label = t(`settings.darkroom.colors.${color}`);
            return (
              <Touchable
                key={color}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => setColor(color)}
                style={styles.runColor}
              >
                <View
                  style={[
                    styles.runSampleRing,
                    isSelected && styles.selectedRing,
                  ]}
                >
                  <View
                    style={[
                      styles.runSample,
                      { backgroundColor: palette.background },
                    ]}
                  >
                    <AppText
                      variant="title"
                      style={[styles.runSampleDigits, { color: palette.text }]}
                    >
                      {SAMPLE_COUNTDOWN}
                    </AppText>
                  </View>
                </View>
                <AppText
                  variant="control"
                  color={isSelected ? 'accentText' : 'secondaryText'}
                  style={styles.centered}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <SliderRow
          icon={SunDim}
          label={t('settings.darkroom.brightness')}
          value={brightness}
          {...PREFERENCE_RANGES.brightness}
          step={5}
          formatValue={percent => t('common.percent', { percent })}
          onChange={setBrightness}
        />
      </RowCard>
    </Section>
  );
}
