import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';

export const Tag = memo(function TagContent({ label }: { label: string }) {
  return (
    <View style={useStyles().tag}>
      <AppText variant="tag" color="accentText">
        {label}
      </AppText>
    </View>
  );
});

export function TagList({ labels }: { labels: string[] }) {
  return (
    <View style={useStyles().list}>
      {labels.map((label, index) => (
        // By index, so that a recycled list row reuses its views.
        <Tag key={index} label={label} />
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
