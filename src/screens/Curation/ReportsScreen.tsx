import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { LoadingRows } from '../../components/LoadingRows';
import { ScrollScreen } from '../../components/Screen';
import { CuratorGate } from './CuratorGate';
import { ReportCard } from './ReportCard';
import { useReportQueue } from './useReportQueue';

function ReportQueue() {
  const { t } = useTranslation();
  const {
    reports,
    nextCursor,
    isLoading,
    errorMessage,
    loadPage,
    closeReport,
  } = useReportQueue();
  const header = (
    <StackHeader
      title={t('curation.reports.title')}
      actions={
        reports && (
          <IconButton
            icon={RotateCw}
            label={t('curation.reports.refresh')}
            disabled={isLoading}
            onPress={() => loadPage()}
          />
        )
      }
    />
  );

  if (!reports) {
    return (
      <ScrollScreen header={header}>
        {errorMessage ? (
          <EmptyState
            icon={CircleAlert}
            title={t('curation.reports.loadFailed')}
            message={errorMessage}
          >
            <Button label={t('common.retry')} onPress={() => loadPage()} />
          </EmptyState>
        ) : (
          <LoadingRows />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={errorMessage && <Banner tone="error" message={errorMessage} />}
    >
      {reports.map(report => (
        <ReportCard key={report.id} report={report} onDecide={closeReport} />
      ))}
      {nextCursor !== undefined && (
        <Button
          variant="secondary"
          label={t('curation.reports.more')}
          isBusy={isLoading}
          onPress={() => loadPage(nextCursor)}
        />
      )}
      {nextCursor === undefined && reports.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          title={t('curation.reports.empty.title')}
          message={t('curation.reports.empty.message')}
        />
      )}
    </ScrollScreen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <CuratorGate title={t('curation.reports.title')}>
      <ReportQueue />
    </CuratorGate>
  );
}
