import type { ApiClient } from './client';
import type { ApiSchemas } from './types';

export type Report = ApiSchemas['Report'];

/** `hide` also closes every other report of the same record. */
export type ReportDecision = 'dismiss' | 'hide';

export async function putCatalogueRecord(
  api: ApiClient,
  id: string,
  input: ApiSchemas['CatalogueRecordInput'],
) {
  return (await api.put<ApiSchemas['Combination']>(`/catalogue/${id}`, input))
    .data;
}

export async function deleteCatalogueRecord(
  api: ApiClient,
  id: string,
): Promise<void> {
  await api.delete(`/catalogue/${id}`);
}

export async function listReports(api: ApiClient, cursor: string | undefined) {
  return (
    await api.get<ApiSchemas['ReportPage']>('/reports', { params: { cursor } })
  ).data;
}

export async function postReportDecision(
  api: ApiClient,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  await api.post(`/reports/${reportId}/${decision}`);
}
