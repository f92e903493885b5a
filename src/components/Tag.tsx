import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';

export function Tag({ label }: { label: string }) {
  return (
    <View style={useStyles().tag}>
      <AppText variant="tag" color="accentText">
        {label}
      </AppText>
    </View>
  );
}

export function TagList({ labels }: { labels: string[] }) {
  return (
    <View style={useStyles().list}>
      {labels.map(label => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    tag: {
      maxWidth: '100%',
      paddingHorizontal: 8,
      paddingVertical: 2,
      borderRadius: RADII.chip,
      backgroundColor: colors.accentTint,
    },
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  }),
);
