import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string }) {
  const { isLargeText } = useTheme();
  return (
    <View role="alert" style={styles.error}>
      {!isLargeText && <Icon icon={CircleAlert} size={16} color="error" />}
      <AppText variant="caption" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Puts a label above an input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <AppText variant="control" color="secondaryText" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.inset}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  errorText: { flex: 1 },
});
