import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { usePreference } from '../../hooks/usePreference';

export function CountedWashRow() {
  const { t } = useTranslation();
  const [isOn, setIsOn] = usePreference('countedWash');
  return (
    <SwitchRow
      label={t('setup.wash.label')}
      description={t('setup.wash.description')}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
