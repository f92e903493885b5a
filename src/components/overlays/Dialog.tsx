import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A centred dialog, shown while it is mounted. `children` end in its buttons. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.overlay, { marginTop: top, marginBottom: bottom }]}
    >
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText">{message}</AppText>
          )}
          <View style={styles.children}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  children,
  ...dialogProps
}: PropsWithChildren<ConfirmDialogProps>) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: GUTTER,
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      maxHeight: '100%',
      overflow: 'hidden',
      borderRadius: RADII.hero,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: 8, padding: GUTTER, paddingTop: 24 },
    children: { gap: 8, marginTop: 12 },
  }),
);
