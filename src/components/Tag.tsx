import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  isWarning?: boolean;
}

export const Tag = memo(function TagContent({ label, isWarning }: TagProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isWarning && styles.warning]}>
      <AppText variant="tag" color={isWarning ? 'onError' : 'accentText'}>
        {label}
      </AppText>
    </View>
  );
});

interface TagListProps {
  labels: string[];
  /** The one of `labels` that is shown as a warning. */
  warningLabel?: string;
}

export function TagList({ labels, warningLabel }: TagListProps) {
  return (
    <View style={useStyles().list}>
      {labels.map((label, index) => (
        // By index, so that a recycled list row reuses its views.
        <Tag key={index} label={label} isWarning={label === warningLabel} />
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
    warning: { backgroundColor: colors.error },
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  }),
);
