import { type ApiClient, buildAuthorization } from './client';
import type { ApiSchemas, User } from './types';

export async function requestCode(
  api: ApiClient,
  input: ApiSchemas['CodeInput'],
): Promise<void> {
  await api.post('/auth/code', input);
}

export async function login(api: ApiClient, input: ApiSchemas['LoginInput']) {
  return (await api.post<ApiSchemas['Session']>('/auth/login', input)).data;
}

export async function refreshSession(api: ApiClient) {
  return (await api.post<ApiSchemas['Session']>('/auth/refresh')).data;
}

export async function logout(api: ApiClient, token: string): Promise<void> {
  await api.post('/auth/logout', undefined, {
    headers: { Authorization: buildAuthorization({ token }) },
  });
}

export async function updateMe(api: ApiClient, input: ApiSchemas['UserInput']) {
  return (await api.patch<User>('/me', input)).data;
}

export async function deleteMe(api: ApiClient): Promise<void> {
  await api.delete('/me');
}
