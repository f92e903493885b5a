import { useNavigation } from '@react-navigation/native';
import Beaker from 'lucide-react-native/icons/beaker';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { LinkRow, Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { formatDuration } from '../../domain/duration';
import { TEMPERATURE_UNITS } from '../../domain/preferences';
import { usePreference } from '../../hooks/usePreference';
import { translateStepName } from '../../i18n/labels';

export function DevelopingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unit, setUnit] = usePreference('unit');
  const [volumeUnit, setVolumeUnit] = usePreference('volumeUnit');
  const [defaultSteps] = usePreference('defaultSteps');

  const stepSummary = [...defaultSteps.before, ...defaultSteps.after]
    .map(
      ({ name, seconds }) =>
        `${translateStepName(t, name)}\u00a0${formatDuration(seconds)}`,
    )
    .join(' · ');

  return (
    <Section title={t('settings.developing.title')}>
      <RowCard>
        <Row
          icon={Thermometer}
          label={t('settings.developing.temperatureUnit')}
          control={
            <SegmentedControl
              label={t('settings.developing.temperatureUnit')}
              options={TEMPERATURE_UNITS.map(value => ({
                value,
                label: `°${value}`,
              }))}
              value={unit}
              onChange={setUnit}
            />
          }
        />
        <Row
          icon={Beaker}
          label={t('settings.developing.volumeUnit')}
          control={
            <SegmentedControl
              label={t('settings.developing.volumeUnit')}
              options={[
                { value: 'ml', label: 'ml' },
                { value: 'flOz', label: 'fl oz' },
              ]}
              value={volumeUnit}
              onChange={setVolumeUnit}
            />
          }
        />
        <LinkRow
          icon={ListOrdered}
          label={t('settings.developing.defaultSteps')}
          description={stepSummary || undefined}
          onPress={() => navigation.navigate('DefaultSteps')}
        />
        <LinkRow
          icon={RefreshCw}
          label={t('settings.developing.schemes')}
          onPress={() => navigation.navigate('Schemes')}
        />
        <LinkRow
          icon={FlaskConical}
          label={t('settings.developing.batches')}
          onPress={() => navigation.navigate('Batches')}
        />
      </RowCard>
    </Section>
  );
}
