import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';

interface AddRowProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** The last row of a list, which adds to it. */
export function AddRow(props: AddRowProps) {
  return (
    <Button
      isCompact
      variant="plain"
      icon={Plus}
      style={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'flex-start', paddingHorizontal: 0 },
});
