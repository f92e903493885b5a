import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** Shown in small text below the content. */
  footnote?: string;
}

export function Section({
  title,
  action,
  footnote,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="overline"
          color="accentText"
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingLeft: 4,
  },
  title: { flexShrink: 1 },
  footnote: { paddingHorizontal: 4 },
});
