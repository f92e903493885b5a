import type { CommunityQuery } from '../../domain/community/communityQuery';
import type { ApiClient } from './client';
import type { ApiSchemas } from './types';

export async function listCommunity(
  api: ApiClient,
  params: CommunityQuery & { cursor?: string },
) {
  return (await api.get<ApiSchemas['CommunityPage']>('/community', { params }))
    .data;
}

export async function getCombination(api: ApiClient, id: string) {
  const path = `/combinations/${encodeURIComponent(id)}`;
  return (await api.get<ApiSchemas['CombinationDetail']>(path)).data;
}

export async function createReport(
  api: ApiClient,
  combinationId: string,
  input: ApiSchemas['ReportInput'],
): Promise<void> {
  await api.post(`/combinations/${combinationId}/reports`, input);
}

export async function listBlocks(api: ApiClient) {
  return (await api.get<ApiSchemas['BlockList']>('/blocks')).data.items;
}

export async function createBlock(
  api: ApiClient,
  userId: string,
): Promise<void> {
  await api.put(`/blocks/${userId}`);
}

export async function deleteBlock(
  api: ApiClient,
  userId: string,
): Promise<void> {
  await api.delete(`/blocks/${userId}`);
}
