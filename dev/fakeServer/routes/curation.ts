import type { ApiSchemas } from '../../../src/services/api/types';
import { type FakeRequest, Refusal, requireUser, type Routes } from '../route';

const PAGE_SIZE = 20;

function requireCurator(request: FakeRequest): void {
  if (!requireUser(request).isCurator) {
    throw new Refusal(403, 'forbidden');
  }
}

/** Expects every field, as the app sends them. */
function putCatalogueRecord(request: FakeRequest): ApiSchemas['Combination'] {
  const {
    state,
    pathValues: [id = ''],
  } = request;
  requireCurator(request);
  return state.saveRecord(state.combinations, {
    ...(request.body as ApiSchemas['Combination']),
    id,
    ownerId: null,
    source: 'catalogue',
    updatedAt: state.getTimestamp(),
  });
}

function deleteCatalogueRecord(request: FakeRequest): void {
  const {
    state,
    pathValues: [id = ''],
  } = request;
  requireCurator(request);
  const record = state.combinations.get(id);
  if (record) {
    state.saveRecord(state.combinations, { ...record, deleted: true });
  }
}

function getCursor({ createdAt, id }: { createdAt: string; id: string }) {
  return createdAt + id;
}

function listReports(request: FakeRequest): ApiSchemas['ReportPage'] {
  const {
    state,
    query: { cursor = '' },
  } = request;
  requireCurator(request);
  const reports = [...state.reports.values()]
    .flatMap(({ combinationId, ...report }) => {
      const record = state.combinations.get(combinationId);
      const authorName = state.users.get(record?.ownerId ?? '')?.displayName;
      return record?.shared && getCursor(report) > cursor
        ? {
            ...report,
            combination: {
              ...record,
              source: 'community' as const,
              authorName,
            },
          }
        : [];
    })
    .sort((a, b) => (getCursor(a) < getCursor(b) ? -1 : 1));
  const lastReport = reports.length > PAGE_SIZE && reports[PAGE_SIZE - 1];
  return {
    items: reports.slice(0, PAGE_SIZE),
    nextCursor: lastReport ? getCursor(lastReport) : undefined,
  };
}

function dismissReport(request: FakeRequest): void {
  requireCurator(request);
  request.state.reports.delete(request.pathValues[0] ?? '');
}

function hideReportedRecord(request: FakeRequest): void {
  const {
    state,
    pathValues: [id = ''],
  } = request;
  requireCurator(request);
  const record = state.combinations.get(
    state.reports.get(id)?.combinationId ?? '',
  );
  if (record) {
    state.saveRecord(state.combinations, { ...record, shared: false });
    state.publishEvent({ type: 'community', combinationId: record.id });
  }
}

export const curationRoutes: Routes = {
  'PUT /catalogue/:id': putCatalogueRecord,
  'DELETE /catalogue/:id': deleteCatalogueRecord,
  'GET /reports': listReports,
  'POST /reports/:id/dismiss': dismissReport,
  'POST /reports/:id/hide': hideReportedRecord,
};
