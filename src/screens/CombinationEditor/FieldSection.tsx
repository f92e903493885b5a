import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { CARD_PADDING } from '../../theme/metrics';

interface FieldSectionProps {
  title: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** A picker or switch row below the fields. */
  row?: ReactNode;
}

/** A titled card of text fields. */
export function FieldSection({
  title,
  action,
  row,
  children,
}: PropsWithChildren<FieldSectionProps>) {
  return (
    <Section title={title} action={action}>
      <Card style={styles.card}>
        <View style={styles.fields}>{children}</View>
        {row ? (
          <View style={styles.row}>
            <Divider />
            {row}
          </View>
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: 0 },
  fields: { gap: 12, paddingBottom: CARD_PADDING },
  row: { paddingBottom: 4 },
});
