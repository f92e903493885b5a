import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { Row, type RowProps } from '../../components/rows/Row';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/theme';

interface ExpandableRowProps extends Pick<
  RowProps,
  'label' | 'description' | 'value'
> {
  isExpanded: boolean;
  onToggle: () => void;
  /** Shown while collapsed; the fields show their own errors. */
  error?: string;
  /** Icon buttons, shown before Done. */
  actions: ReactNode;
}

/** A row of a `RowCard` that opens in place into its editor, `children`. */
export function ExpandableRow({
  isExpanded,
  onToggle,
  error,
  actions,
  value,
  children,
  ...rowProps
}: PropsWithChildren<ExpandableRowProps>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row
          {...rowProps}
          value={isLargeText ? value : undefined}
          trailing={
            <>
              {!isLargeText && <AppText variant="label">{value}</AppText>}
              <Icon
                icon={isExpanded ? ChevronUp : ChevronDown}
                size={18}
                color="secondaryText"
              />
            </>
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.editor}>
          {children}
          <View style={styles.actions}>
            {actions}
            <Button
              isCompact
              variant="secondary"
              label={t('common.done')}
              style={isLargeText ? styles.wideDone : styles.done}
              onPress={onToggle}
            />
          </View>
        </View>
      )}
      {!isExpanded && error !== undefined && (
        <View style={styles.editor}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 12, paddingBottom: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  done: { marginLeft: 'auto' },
  wideDone: { flexGrow: 1 },
});
