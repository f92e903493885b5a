import type { AxiosRequestConfig } from 'axios';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import type { ApiClient } from './client';
import type { ApiSchemas } from './types';

export type SyncApi = ReturnType<typeof createSyncApi>;

/** The requests of one sync. Once `signal` is aborted, all of them reject. */
export function createSyncApi(api: ApiClient, signal: AbortSignal) {
  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    return (await api.request<Body>({ ...config, signal })).data;
  }

  /** Resolves to the version that won on the server. */
  function pushRecord<T extends Combination | AgitationScheme>(
    url: string,
    record: T,
    mutationId: string,
  ): Promise<T> {
    const { deleted, updatedAt } = record;
    return deleted
      ? send({ method: 'DELETE', url, params: { updatedAt, mutationId } })
      : send({ method: 'PUT', url, data: { ...record, mutationId } });
  }

  return {
    listChanges: (since: string | undefined) =>
      send<ApiSchemas['SyncChanges']>({
        url: '/combinations',
        params: { since },
      }),
    pushCombination: (combination: Combination, mutationId: string) =>
      pushRecord(`/combinations/${combination.id}`, combination, mutationId),
    pushScheme: (scheme: AgitationScheme, mutationId: string) =>
      pushRecord(`/agitation-schemes/${scheme.id}`, scheme, mutationId),
    setShared: (combinationId: string, isShared: boolean) =>
      send<ApiSchemas['Combination']>({
        method: isShared ? 'POST' : 'DELETE',
        url: `/combinations/${combinationId}/share`,
      }),
    rateCombination: (combinationId: string, stars: number) =>
      send<ApiSchemas['RatingSummary']>({
        method: 'PUT',
        url: `/combinations/${combinationId}/rating`,
        data: { stars } satisfies ApiSchemas['RatingInput'],
      }),
    recordUse: (combinationId: string, sessionId: string) =>
      send<ApiSchemas['UseSummary']>({
        method: 'PUT',
        url: `/combinations/${combinationId}/uses/${sessionId}`,
      }),
  };
}
