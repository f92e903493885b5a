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

  return {
    listChanges: (since: string | undefined) =>
      send<ApiSchemas['SyncChanges']>({
        url: '/combinations',
        params: { since },
      }),
    /** Resolves to the version that won on the server. */
    pushCombination(combination: Combination, mutationId: string) {
      const { id, deleted, updatedAt } = combination;
      const url = `/combinations/${id}`;
      return send<ApiSchemas['Combination']>(
        deleted
          ? { method: 'DELETE', url, params: { updatedAt, mutationId } }
          : { method: 'PUT', url, data: { ...combination, mutationId } },
      );
    },
    /** A deleted scheme is sent whole, because a record may still use it. */
    pushScheme: (scheme: AgitationScheme, mutationId: string) =>
      send<ApiSchemas['AgitationScheme']>({
        method: 'PUT',
        url: `/agitation-schemes/${scheme.id}`,
        data: { ...scheme, mutationId },
      }),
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
