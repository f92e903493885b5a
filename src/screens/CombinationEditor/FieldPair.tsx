import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';

/** Puts two fields side by side, or one below the other for large text. */
export function FieldPair({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {Children.map(children, field => (
        <View style={styles.field}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) =>
  StyleSheet.create({
    pair: { flexDirection: isLargeText ? 'column' : 'row', gap: 12 },
    field: isLargeText ? {} : { flex: 1 },
  }),
);
