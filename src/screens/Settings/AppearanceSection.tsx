import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
import { SelectRow } from '../../components/rows/SelectRow';
import { SliderRow } from '../../components/rows/SliderRow';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import {
  ACCENTS,
  type Language,
  LANGUAGES,
  PREFERENCE_RANGES,
  THEME_MODES,
} from '../../domain/preferences';
import { usePreference } from '../../hooks/usePreference';
import { buildPalette } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { useStyles } from './SettingsScreen.styles';

/** Each language is listed under its own name, whatever the app's language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

function AccentPicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const [selectedAccent, setAccent] = usePreference('accent');
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.appearance.accent')}
      style={styles.accents}
    >
      {ACCENTS.map(accent => (
        <Touchable
          key={accent}
          role="radio"
          aria-label={t(`settings.appearance.accents.${accent}`)}
          aria-checked={accent === selectedAccent}
          onPress={() => setAccent(accent)}
          style={[
            styles.accent,
            { backgroundColor: buildPalette(scheme, accent).accent },
          ]}
        >
          {accent === selectedAccent && <Icon icon={Check} color="onAccent" />}
        </Touchable>
      ))}
    </View>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const [fontScale, setFontScale] = usePreference('fontScale');
  const [language, setLanguage] = usePreference('language');

  return (
    <Section title={t('settings.appearance.title')}>
      <RowCard>
        <View style={styles.controlBelowRow}>
          <Row icon={SunMoon} label={t('settings.appearance.theme')} />
          <SegmentedControl
            label={t('settings.appearance.theme')}
            options={THEME_MODES.map(value => ({
              value,
              label: t(`settings.appearance.themes.${value}`),
            }))}
            value={themeMode}
            onChange={setThemeMode}
          />
        </View>
        <View style={styles.controlBelowRow}>
          <Row icon={Palette} label={t('settings.appearance.accent')} />
          <AccentPicker />
        </View>
        <SliderRow
          icon={ALargeSmall}
          label={t('settings.appearance.fontScale')}
          value={Math.round(fontScale * 100)}
          min={PREFERENCE_RANGES.fontScale.min * 100}
          max={PREFERENCE_RANGES.fontScale.max * 100}
          step={10}
          formatValue={percent => t('common.percent', { percent })}
          onChange={percent => setFontScale(percent / 100)}
        />
        <SelectRow
          icon={Languages}
          label={t('settings.appearance.language')}
          options={[
            { value: 'system', label: t('settings.appearance.systemLanguage') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={language}
          onChange={setLanguage}
        />
      </RowCard>
    </Section>
  );
}
