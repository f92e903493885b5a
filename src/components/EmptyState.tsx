import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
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
  return (
    <Card style={styles.card}>
      <View style={styles.symbol}>
        <Icon icon={icon} size={36} color="accentText" />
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
    centered: { textAlign: 'center' },
    actions: { gap: 10, marginTop: 14 },
  }),
);
