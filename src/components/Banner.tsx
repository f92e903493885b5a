import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';

interface BannerProps {
  message: string;
  title?: string;
  tone?: 'info' | 'error';
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  /** For a text of a few words, which leaves room for `action` beside it. */
  isBrief?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  isBrief = false,
}: BannerProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isError = tone === 'error';
  const color = isError ? 'error' : 'accentText';
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, isError && styles.error]}
    >
      <View
        style={[
          styles.content,
          title !== undefined && styles.fullWidth,
          isBrief && styles.brief,
        ]}
      >
        {!isLargeText && (
          <Icon
            icon={icon ?? (isError ? CircleAlert : Info)}
            size={19}
            color={color}
          />
        )}
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="control" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {action && (
        <Button
          isCompact
          variant={isError ? 'plainDestructive' : 'plain'}
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: RADII.field,
      backgroundColor: colors.accentTint,
    },
    error: { backgroundColor: colors.errorTint },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 200,
      flexDirection: 'row',
      gap: 10,
    },
    fullWidth: { flexBasis: '100%' },
    brief: { flexBasis: 140 * fontScale },
    texts: { flex: 1, gap: 2, justifyContent: 'center' },
    action: { flexShrink: 1, marginVertical: -6, marginRight: -10 },
  }),
);
