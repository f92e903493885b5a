import Compass from 'lucide-react-native/icons/compass';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../assets/images/logo.png';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { LinkRow, Row } from '../../components/rows/Row';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { StackScreenProps } from '../../navigation/routes';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { DataCredits } from './DataCredits';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { config } = useEnvironment();
  const openUrl = useOpenUrl();
  const openPage = (path: string) => openUrl(config.apiUrl + path);

  return (
    <ScrollScreen header={<StackHeader title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <AppText variant="title">Wetside</AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('settings.about.version', { version: config.appVersion })}
        </AppText>
      </View>
      <RowCard>
        <LinkRow
          icon={Compass}
          label={t('settings.about.intro')}
          onPress={() => navigation.navigate('Intro')}
        />
        <LinkRow
          icon={ShieldCheck}
          label={t('settings.about.privacy')}
          onPress={() => openPage('/privacy')}
        />
        <LinkRow
          icon={ScrollText}
          label={t('settings.about.terms')}
          onPress={() => openPage('/terms')}
        />
      </RowCard>
      <DataCredits />
      <Section title={t('settings.about.creditsTitle')}>
        <RowCard>
          <Row
            label={t('settings.about.font')}
            description="IBM Plex Sans, © IBM Corp., SIL Open Font License 1.1"
          />
          <Row
            label={t('settings.about.icons')}
            description="Lucide, ISC License"
          />
          <Row
            label={t('settings.about.translations')}
            description={t('settings.about.translationsDescription')}
          />
        </RowCard>
      </Section>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    identity: { alignItems: 'center', gap: 2, paddingVertical: 12 },
    logo: {
      width: 88,
      height: 88,
      marginBottom: 10,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    centered: { textAlign: 'center' },
  }),
);
