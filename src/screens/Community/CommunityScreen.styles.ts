import { StyleSheet } from 'react-native';
import { GUTTER, RADII, SHADOWS } from '../../theme/metrics';

/** The height of the search field's overlap with the hero. */
const SEARCH_OVERLAP = 26;

export const styles = StyleSheet.create({
  hero: { gap: 0, paddingBottom: SEARCH_OVERLAP + 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  controls: {
    gap: 6,
    marginTop: -SEARCH_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingBottom: 6,
  },
  filterButton: { marginRight: -1.5, borderRadius: RADII.chip },
  item: { paddingBottom: 10 },
  pagingIndicator: { paddingVertical: 12 },
  newRecords: {
    position: 'absolute',
    maxWidth: '90%',
    alignSelf: 'center',
    boxShadow: SHADOWS.floating,
  },
});
