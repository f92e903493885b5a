import axios, { type AxiosInstance } from 'axios';

import type { components } from '../../src/services/api/schema.generated';
import { waitUntil } from './waitUntil';

type Session = components['schemas']['Session'];

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code?: string;
}

export interface AccountOptions {
  email: string;
  displayName: string;
  isCurator?: boolean;
}

export interface Account extends Session {
  /** Sends this account's token to the API. */
  client: AxiosInstance;
}

interface AccountDependencies {
  apiUrl: string;
  inboxUrl: string;
  grantCurator: (email: string) => Promise<unknown>;
}

export function createAccountTools({
  apiUrl,
  inboxUrl,
  grantCurator,
}: AccountDependencies) {
  const readCodeCounts = new Map<string, number>();

  /** Returns the messages to `email`, newest first. */
  async function readMessages(email: string): Promise<InboxMessage[]> {
    const response = await axios.get<InboxMessage[]>(`${inboxUrl}/messages`, {
      params: { to: email },
      proxy: false,
    });
    return response.data;
  }

  /** Waits for a code that no earlier call has returned. */
  function readSignInCode(email: string): Promise<string> {
    return waitUntil(`a sign-in code for ${email} arrives`, async () => {
      const codes = (await readMessages(email)).flatMap(
        message => message.code ?? [],
      );
      const hasNewCode = codes.length > (readCodeCounts.get(email) ?? 0);
      readCodeCounts.set(email, codes.length);
      return hasNewCode && codes[0];
    });
  }

  /** Signs in through the API, sets the name and accepts the terms. */
  async function createAccount({
    email,
    displayName,
    isCurator = false,
  }: AccountOptions): Promise<Account> {
    const client = axios.create({ baseURL: apiUrl, proxy: false });
    await client.post('/auth/code', { email });
    const { data: session } = await client.post<Session>('/auth/login', {
      provider: 'email',
      email,
      token: await readSignInCode(email),
    });
    client.defaults.headers.Authorization = `Bearer ${session.token}`;
    if (isCurator) {
      await grantCurator(email);
    }
    const { data: user } = await client.patch<Session['user']>('/me', {
      displayName,
      termsAccepted: true,
    });
    return { ...session, user, client };
  }

  return { readMessages, readSignInCode, createAccount };
}
