import { AxiosError, type AxiosResponse } from 'axios';
import { i18n } from '../../i18n';
import { UNREACHABLE_NETWORK } from '../../testing/fakes/network';
import type { Network } from '../device/types';
import { createApiClient } from './client';
import { describeError } from './describeError';

function sendRequestOver(network: Network): Promise<unknown> {
  const sessionSource = { getSession: () => null, onUnauthorized() {} };
  return createApiClient('http://127.0.0.1', network, sessionSource)
    .get('/me')
    .catch(error => error);
}

function receiveFailure(response: Partial<AxiosResponse>): Promise<unknown> {
  return sendRequestOver({
    ...UNREACHABLE_NETWORK,
    sendRequest: config =>
      Promise.reject(
        new AxiosError('Failed', undefined, config, null, {
          headers: {},
          ...response,
        } as AxiosResponse),
      ),
  });
}

test('an unreachable server is an offline error', async () => {
  expect(await sendRequestOver(UNREACHABLE_NETWORK)).toMatchObject({
    kind: 'offline',
  });
});

test('a 4xx keeps its code and its fields', async () => {
  const body = { code: 'invalid_request', fields: { film: 'required' } };

  const error = await receiveFailure({
    status: 400,
    data: JSON.stringify(body),
  });

  expect(error).toMatchObject({ kind: 'refused', ...body });
});

test('a 429 keeps its Retry-After', async () => {
  const error = await receiveFailure({
    status: 429,
    data: '{"code":"rate_limited"}',
    headers: { 'Retry-After': '7' },
  });

  expect(error).toMatchObject({ retryAfterMs: 7000 });
});

test('the message of a 429 names the minutes to wait', async () => {
  const error = await receiveFailure({
    status: 429,
    data: '{"code":"rate_limited"}',
    headers: { 'Retry-After': '2490' },
  });

  expect(describeError(error, i18n.t)).toBe(
    'Too many attempts. Try again in 42 minutes.',
  );
});

test('the error page of a proxy is no refusal by the API', async () => {
  const error = await receiveFailure({
    status: 404,
    data: '<h1>Not found</h1>',
  });

  expect(error).toMatchObject({ kind: 'server', code: undefined });
});

test('a code from a later server gets a general message', async () => {
  const error = await receiveFailure({
    status: 400,
    data: '{"code":"new_code"}',
  });

  expect(describeError(error, i18n.t)).toBe(
    'The server did not accept these details.',
  );
});
