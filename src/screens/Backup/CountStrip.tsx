import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/theme';

interface Count {
  label: string;
  count: number;
  isError?: boolean;
}

/** Large figures above their labels; one per line at large font scales. */
export function CountStrip({ counts }: { counts: Count[] }) {
  const { isLargeText } = useTheme();
  return (
    <View style={!isLargeText && styles.strip}>
      {counts.map(({ label, count, isError }) => (
        <View
          accessible
          key={label}
          style={isLargeText ? styles.line : styles.column}
        >
          <AppText variant="title" color={isError ? 'error' : 'text'}>
            {count}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            style={isLargeText ? styles.shrinking : styles.centered}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8 },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '28%', alignItems: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  shrinking: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
