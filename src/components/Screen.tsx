import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { GUTTER } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** For a footer whose text could be read as part of the content. */
  hasFooterDivider?: boolean;
}

/** A screen whose content scrolls by itself, such as a list. */
export function Screen({
  header,
  footer,
  hasFooterDivider = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            hasFooterDivider && styles.divided,
            { paddingBottom: bottomInset + 12 },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Scrolls with the content, from one screen edge to the other. */
  scrollingHeader?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A screen of stacked content with the standard gutter. */
export function ScrollScreen({
  scrollingHeader,
  onScroll,
  children,
  ...screenProps
}: PropsWithChildren<ScrollScreenProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={onScroll}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: GUTTER + (screenProps.footer ? 0 : bottomInset) },
        ]}
      >
        {scrollingHeader}
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
    footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
