import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { showToast } from '../../components/overlays/toast';
import { PickerRow } from '../../components/rows/PickerRow';
import { SliderRow } from '../../components/rows/SliderRow';
import { StepperRow } from '../../components/rows/StepperRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Section } from '../../components/Section';
import {
  ALERT_SOUNDS,
  PREFERENCE_RANGES,
  type Preferences,
} from '../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import {
  preferencesChanged,
  selectPreferences,
} from '../../redux/slices/preferencesSlice';
import { previewAlertSound } from '../../redux/timer/timerThunks';
import { useStyles } from './SettingsScreen.styles';

const PREVIEWED_CUES = ['agitationStart', 'agitationEnd', 'stepEnd'] as const;

export function AlertSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const { bypassesSilentMode } =
    useEnvironment().services.notifications.capabilities;

  const change = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));

  function previewCue(kind: (typeof PREVIEWED_CUES)[number]): void {
    dispatch(previewAlertSound(kind)).catch(() =>
      showToast({ isError: true, message: t('settings.alerts.playFailed') }),
    );
  }

  function changeAndPreview(changes: Partial<Preferences>): void {
    change(changes);
    previewCue('agitationStart');
  }

  const formatLeadTime = (seconds: number) =>
    seconds === 0 ? t('common.off') : t('common.seconds', { seconds });

  return (
    <Section title={t('settings.alerts.title')}>
      <RowCard>
        <View style={styles.controlBelowRow}>
          <PickerRow
            icon={Music}
            label={t('settings.alerts.sound')}
            options={ALERT_SOUNDS.map(value => ({
              value,
              label: t(`settings.alerts.sounds.${value}`),
            }))}
            value={preferences.sound}
            onChange={sound => changeAndPreview({ sound })}
          />
          <ChipGroup>
            {PREVIEWED_CUES.map(kind => {
              const cue = t(`settings.alerts.cues.${kind}`);
              return (
                <Chip
                  key={kind}
                  icon={Play}
                  label={cue}
                  aria-label={t('settings.alerts.playCue', { cue })}
                  onPress={() => previewCue(kind)}
                />
              );
            })}
          </ChipGroup>
        </View>
        <SliderRow
          icon={Volume}
          label={t('settings.alerts.volume')}
          description={t('settings.alerts.volumeDescription')}
          value={preferences.volume}
          {...PREFERENCE_RANGES.volume}
          step={5}
          formatValue={percent => t('common.percent', { percent })}
          onChange={volume => changeAndPreview({ volume })}
        />
        <SwitchRow
          icon={Vibrate}
          label={t('settings.alerts.vibrate')}
          isOn={preferences.vibrate}
          onChange={vibrate => change({ vibrate })}
        />
        <SwitchRow
          icon={BellRing}
          label={t('settings.alerts.alertInSilent')}
          description={
            bypassesSilentMode
              ? undefined
              : t('settings.alerts.alertInSilentDescription')
          }
          isOn={preferences.alertInSilent}
          onChange={alertInSilent => change({ alertInSilent })}
        />
        <SwitchRow
          icon={Lock}
          label={t('settings.alerts.notifyInBackground')}
          description={t('settings.alerts.notifyInBackgroundDescription')}
          isOn={preferences.notifyInBackground}
          onChange={notifyInBackground => change({ notifyInBackground })}
        />
        <SwitchRow
          icon={Repeat}
          label={t('settings.alerts.inversionTicks')}
          description={t('settings.alerts.inversionTicksDescription')}
          isOn={preferences.inversionTicks}
          onChange={inversionTicks => change({ inversionTicks })}
        />
      </RowCard>
      <RowCard>
        <StepperRow
          label={t('settings.alerts.leadIn')}
          description={t('settings.alerts.leadInDescription')}
          value={preferences.leadInSeconds}
          valueText={formatLeadTime(preferences.leadInSeconds)}
          {...PREFERENCE_RANGES.leadInSeconds}
          onChange={leadInSeconds => change({ leadInSeconds })}
        />
        <StepperRow
          label={t('settings.alerts.drainWarning')}
          description={t('settings.alerts.drainWarningDescription')}
          value={preferences.drainWarningSeconds}
          valueText={formatLeadTime(preferences.drainWarningSeconds)}
          {...PREFERENCE_RANGES.drainWarningSeconds}
          step={5}
          onChange={drainWarningSeconds => change({ drainWarningSeconds })}
        />
      </RowCard>
    </Section>
  );
}
