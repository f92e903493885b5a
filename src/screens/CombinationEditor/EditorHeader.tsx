import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** Cancel and a centred title. Large text leaves room for only an icon. */
export function EditorHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const cancel = { label: t('common.cancel'), onPress: navigation.goBack };

  if (isLargeText) {
    return (
      <StackHeader
        title={title}
        leading={<IconButton icon={X} {...cancel} />}
      />
    );
  }
  return (
    <View style={[styles.header, { paddingTop: top + 12 }]}>
      <Button isCompact variant="plain" style={styles.cancel} {...cancel} />
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.spacer} />
    </View>
  );
}

const SIDE_WIDTH = 76;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
  },
  cancel: {
    minWidth: SIDE_WIDTH,
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    textAlign: 'center',
  },
  // Centres the title with the width that the title does not need.
  spacer: { flexGrow: 100, maxWidth: SIDE_WIDTH },
});
