import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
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
}

/** A screen whose content scrolls by itself, such as a list. */
export function Screen({
  header,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Scrolls with the content, from one screen edge to the other. */
  scrollingHeader?: ReactNode;
}

/** A screen of stacked content with the standard gutter. */
export function ScrollScreen({
  header,
  scrollingHeader,
  footer,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: GUTTER + (footer ? 0 : bottomInset) },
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
  }),
);
