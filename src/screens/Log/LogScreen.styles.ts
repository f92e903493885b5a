import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/metrics';

export const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
  notices: { gap: 8 },
  item: { paddingBottom: 10 },
  count: { paddingRight: 4 },
});
