import Info from 'lucide-react-native/icons/info';
import Archive from 'lucide-react-native/icons/archive';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { RowCard } from '../../components/Card';
import { TabHeader } from '../../components/Headers';
import { LinkRow } from '../../components/rows/Row';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { TabScreenProps } from '../../navigation/routes';
import { AccountSection } from '../Account/AccountSection';
import { AlertSection } from './AlertSection';
import { AppearanceSection } from './AppearanceSection';
import { DarkroomSection } from './DarkroomSection';
import { DevelopingSection } from './DevelopingSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <AccountSection />
      <DarkroomSection />
      <BelowFold>
        <AlertSection />
        <DevelopingSection />
        <AppearanceSection />
        <Section title={t('settings.data.title')}>
          <RowCard>
            <LinkRow
              icon={NotebookText}
              label={t('settings.data.log')}
              onPress={() => navigation.navigate('Log')}
            />
            <LinkRow
              icon={Archive}
              label={t('settings.data.backup')}
              onPress={() => navigation.navigate('Backup')}
            />
            <LinkRow
              icon={Info}
              label={t('settings.about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </RowCard>
        </Section>
      </BelowFold>
    </ScrollScreen>
  );
}
