import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import {
  decideReport,
  fetchReportPage,
} from '../../redux/curation/reportThunks';
import { selectIsConnected } from '../../redux/slices/appSlice';
import type { Report, ReportDecision } from '../../services/api/curationApi';
import type { ApiSchemas } from '../../services/api/types';

/** The open reports, oldest first. They are never stored on the phone. */
export function useReportQueue() {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const [queue, setQueue] = useState<ApiSchemas['ReportPage']>();
  const [closedIds, setClosedIds] = useState<string[]>([]);

  // Without `cursor`, the first page replaces the queue.
  const {
    sendRequest: loadPage,
    isBusy,
    errorMessage,
  } = useRequest(async (cursor?: string) => {
    const page = await dispatch(fetchReportPage(cursor));
    setQueue(previous => ({
      ...page,
      items:
        cursor && previous ? [...previous.items, ...page.items] : page.items,
    }));
  });

  const loadMissingQueue = useEffectEvent(() => {
    if (!queue) {
      loadPage();
    }
  });
  useEffect(() => loadMissingQueue(), [isConnected]);

  async function closeReport(
    report: Report,
    decision: ReportDecision,
  ): Promise<void> {
    await dispatch(decideReport(report.id, decision));
    const closedReports =
      decision === 'hide' && queue
        ? queue.items.filter(
            ({ combination }) => combination.id === report.combination.id,
          )
        : [report];
    setClosedIds(ids => [...ids, ...closedReports.map(({ id }) => id)]);
  }

  return {
    /** Undefined until the first page has arrived. */
    reports: queue?.items.filter(({ id }) => !closedIds.includes(id)),
    nextCursor: queue?.nextCursor,
    isLoading: isBusy,
    errorMessage,
    loadPage,
    closeReport,
  };
}
