import { type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStylesHook, useTheme } from '../../theme/theme';

interface OverlayProps extends Pick<ViewProps, 'style'> {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for the back button and for a press on the scrim. */
  onClose: () => void;
}

function InlineModal({
  label,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/**
 * iOS silently drops a `Modal` that is presented while another is shown or
 * fading out, such as the sign-in sheet after a 401. Views in the window stack
 * freely.
 */
function WindowModal(props: PropsWithChildren<OverlayProps>) {
  // A field beneath the overlay would otherwise keep its keyboard over it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <InlineModal {...props} />
    </FullWindowOverlay>
  );
}

/**
 * Covers the screen while it is mounted. A native modal would bring back
 * Android's system bars, so in the darkroom theme it is drawn inline and must
 * be the last child of the screen's root view.
 */
export function Overlay({
  label,
  onClose,
  style,
  children,
}: PropsWithChildren<OverlayProps>) {
  const styles = useStyles();
  const { isDarkroom } = useTheme();
  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.content, style]}>{children}</View>
    </KeyboardAvoidingView>
  );

  if (isDarkroom) {
    return (
      <InlineModal label={label} onClose={onClose}>
        {content}
      </InlineModal>
    );
  }
  if (Platform.OS === 'ios') {
    return (
      <WindowModal label={label} onClose={onClose}>
        {content}
      </WindowModal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    content: { flex: 1, pointerEvents: 'box-none' },
  }),
);
