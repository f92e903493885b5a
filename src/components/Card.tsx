import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_PADDING, RADII, SHADOWS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

interface CardProps extends ViewProps {
  isTinted?: boolean;
}

export function Card({ isTinted = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isTinted && styles.tinted, style]} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, isDarkroom }) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: CARD_PADDING,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
      borderWidth: isDarkroom ? 1 : 0,
      borderColor: colors.border,
    },
    tinted: { backgroundColor: colors.accentTint, boxShadow: 'none' },
    rows: { gap: 0, paddingVertical: 4 },
    divider: { height: 1, backgroundColor: colors.border },
  }),
);
