import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconComponent } from '../Icon';

const BRIEF_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 7000;

export interface ToastContent {
  message: string;
  isError?: boolean;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

let latestContent: ToastContent | undefined;

/** Hides `content`, unless another toast has replaced it. */
export function hideToast(content: ToastContent): void {
  if (content === latestContent) {
    Toast.hide();
  }
}

export function showToast(content: ToastContent): void {
  latestContent = content;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime:
      content.action || content.isError
        ? LONG_VISIBILITY_MS
        : BRIEF_VISIBILITY_MS,
  });
}

function ToastCard({ message, isError, icon, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon
        icon={icon ?? (isError ? CircleAlert : CircleCheck)}
        size={20}
        color={isError ? 'error' : 'accentText'}
      />
      <AppText variant="control" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          isCompact
          variant="secondary"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + 8} />;
}

const useStyles = createStylesHook(({ colors, fontScale, scheme }) =>
  StyleSheet.create({
    toast: {
      width: '92%',
      minHeight: 56,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 10,
      paddingLeft: 16,
      paddingRight: 10,
      paddingVertical: 10,
      alignContent: 'center',
      borderRadius: RADII.card,
      borderWidth: 1,
      // A shadow does not separate it from the cards in dark mode.
      borderColor: scheme === 'dark' ? colors.accent : colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale },
  }),
);
