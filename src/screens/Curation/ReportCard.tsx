import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/toast';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequest } from '../../hooks/useRequest';
import type { Report, ReportDecision } from '../../services/api/curationApi';
import { ReportedRecord } from './ReportedRecord';

interface ReportCardProps {
  report: Report;
  onDecide: (report: Report, decision: ReportDecision) => Promise<void>;
}

export function ReportCard({ report, onDecide }: ReportCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sendRequest, isBusy, errorMessage } = useRequest(
    async (decision: ReportDecision) => {
      await onDecide(report, decision);
      showToast({ message: t(`curation.reports.${decision}.done`) });
    },
  );
  const errorBanner = errorMessage && (
    <Banner tone="error" message={errorMessage} />
  );

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.reason}>
          <Icon icon={Flag} size={18} color="error" />
          <AppText role="heading" variant="subheading" style={styles.shrinking}>
            {t(`community.report.reasons.${report.reason}`)}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {formatDate(report.createdAt)}
        </AppText>
      </View>
      {report.comment !== '' && <AppText>{report.comment}</AppText>}
      <Divider />
      <ReportedRecord report={report} />
      {!isConfirming && errorBanner}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('curation.reports.dismiss.action')}
          isBusy={isBusy && !isConfirming}
          style={styles.action}
          onPress={() => sendRequest('dismiss')}
        />
        <Button
          isCompact
          variant="destructive"
          icon={EyeOff}
          label={t('curation.reports.hide.action')}
          disabled={isBusy}
          style={styles.action}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('curation.reports.hide.title')}
          message={t('curation.reports.hide.message', {
            name: formatCombinationTitle(report.combination),
          })}
          confirmLabel={t('curation.reports.hide.confirm')}
          isBusy={isBusy}
          onConfirm={() => sendRequest('hide')}
          onClose={() => setIsConfirming(false)}
        >
          {errorBanner}
        </ConfirmDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  reason: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  shrinking: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
