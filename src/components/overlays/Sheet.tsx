import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height, for `children` that scroll by themselves. */
  isList?: boolean;
}

/** A bottom sheet, shown while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isList = false,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.overlay, { paddingTop: top + 24 }]}
    >
      <View
        style={[styles.sheet, isList && styles.fill, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {isList ? (
          <View style={styles.list}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      maxHeight: '100%',
      // The border marks the top edge in dark mode; its sides are off screen.
      marginHorizontal: -1,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.background,
    },
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingTop: 16,
      paddingBottom: 8,
    },
    content: {
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      paddingBottom: 14,
    },
    list: { flex: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
    footer: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingTop: 10,
      paddingBottom: 12,
    },
  }),
);
