import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const PAGES = ['terms', 'privacy'] as const;

/** Opens the server's terms and privacy pages in the browser. */
export function PolicyLinks() {
  const { t } = useTranslation();
  const { config } = useEnvironment();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {PAGES.map(page => (
        <Button
          key={page}
          isCompact
          role="link"
          variant="plain"
          icon={ExternalLink}
          label={t(`account.signIn.${page}`)}
          style={styles.link}
          onPress={() => openUrl(`${config.apiUrl}/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  link: { maxWidth: '100%', paddingHorizontal: 6 },
});
