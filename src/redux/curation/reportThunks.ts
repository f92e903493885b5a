import {
  listReports,
  postReportDecision,
  type ReportDecision,
} from '../../services/api/curationApi';
import type { ApiSchemas } from '../../services/api/types';
import type { AppThunk } from '../types';

export function fetchReportPage(
  cursor?: string,
): AppThunk<Promise<ApiSchemas['ReportPage']>> {
  return (_dispatch, _getState, { api }) => listReports(api, cursor);
}

export function decideReport(
  reportId: string,
  decision: ReportDecision,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) =>
    postReportDecision(api, reportId, decision);
}
