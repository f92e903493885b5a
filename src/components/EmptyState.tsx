import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { RADII } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** An empty, no-results or error state. `children` are its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsNarrowWindow() || isLargeText;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.symbol, isCompact && styles.compactSymbol]}>
        <Icon icon={icon} size={isCompact ? 26 : 36} color="accentText" />
      </View>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.centered}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    card: { gap: 8, paddingHorizontal: 24, paddingVertical: 32 },
    compactCard: { paddingHorizontal: 14, paddingVertical: 20 },
    symbol: {
      width: 80,
      height: 80,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.accentTint,
    },
    compactSymbol: { width: 56, height: 56, marginBottom: 2 },
    centered: { textAlign: 'center' },
    actions: { gap: 10, marginTop: 14 },
  }),
);
