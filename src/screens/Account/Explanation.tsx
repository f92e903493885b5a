import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';

interface ExplanationProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** Says what an account, or one step of signing in, is for. */
export function Explanation({ icon, title, message }: ExplanationProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.explanation}>
      {!isLargeText && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={24} color="accentText" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    explanation: { flexDirection: 'row', gap: 14, marginBottom: 4 },
    iconTile: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.field,
      backgroundColor: colors.accentTint,
    },
    texts: { flex: 1, gap: 2, justifyContent: 'center' },
  }),
);
