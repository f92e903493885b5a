import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineTag() {
  const { t } = useTranslation();
  return (
    <View role="status" style={useStyles().tag}>
      <Icon icon={CloudOff} size={14} />
      <AppText variant="tag">{t('common.offline')}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
  }),
);
