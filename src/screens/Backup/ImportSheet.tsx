import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmFooter } from '../../components/overlays/ConfirmFooter';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { VirtualList } from '../../components/VirtualList';
import {
  type ImportPlan,
  listNewCombinations,
} from '../../domain/csv/planImport';
import { useAppDispatch } from '../../hooks/useAppStore';
import { savePersonalRecords } from '../../redux/personal/personalThunks';
import { CountStrip } from './CountStrip';
import { ImportRowCard } from './ImportRowCard';

/** Rows that need the user's attention come first. */
const STATUS_ORDER = ['invalid', 'new', 'duplicate'] as const;

interface ImportSheetProps {
  plan: ImportPlan;
  onClose: () => void;
}

export function ImportSheet({ plan, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const groups = useMemo(
    () =>
      STATUS_ORDER.map(status => ({
        status,
        rows: plan.rows.filter(row => row.status === status),
      })),
    [plan],
  );
  const combinations = listNewCombinations(plan);
  const count = combinations.length;

  async function importCombinations(): Promise<void> {
    await dispatch(savePersonalRecords({ combinations }));
    onClose();
    showToast({ message: t('backup.import.done', { count }) });
  }

  const summary = (
    <View style={styles.summary}>
      <Card isTinted>
        <CountStrip
          counts={groups.map(({ status, rows }) => ({
            label: t(`backup.import.statuses.${status}`),
            count: rows.length,
            isError: status === 'invalid' && rows.length > 0,
          }))}
        />
      </Card>
      <AppText variant="caption" color="secondaryText">
        {t('backup.import.message')}
      </AppText>
      {plan.ignoredHeaders.length > 0 && (
        <AppText variant="caption" color="secondaryText" numberOfLines={4}>
          {t('backup.import.ignored', {
            columns: plan.ignoredHeaders.join(', '),
          })}
        </AppText>
      )}
    </View>
  );

  return (
    <Sheet
      isList
      title={t('backup.import.title')}
      onClose={onClose}
      footer={
        <ConfirmFooter
          label={
            count === 0
              ? t('backup.import.nothing')
              : t('backup.import.action', { count })
          }
          disabled={count === 0}
          onConfirm={importCombinations}
        />
      }
    >
      <VirtualList
        data={groups.flatMap(({ rows }) => rows)}
        keyExtractor={row => String(row.rowNumber)}
        getItemType={row => row.status}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ImportRowCard row={item} />
          </View>
        )}
        ListHeaderComponent={summary}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingBottom: 12 },
  row: { paddingBottom: 10 },
});
