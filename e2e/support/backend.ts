import { randomUUID } from 'node:crypto';
import type { Account } from '../../dev/backend/accounts';
import { type Backend, startBackend } from '../../dev/backend/startBackend';
import { test as base, expect } from './fixtures';
import { type LaunchOptions, Phone } from './Phone';
import { enterCode, submitEmail } from './signIn';

export { expect };

/** Covers the first build of the server. */
const BACKEND_START_TIMEOUT_MS = 600_000;

interface Fixtures {
  /** Has its own storage, like another device. */
  secondPhone: Phone;
}

/** The tests of one worker share a backend, each with accounts of its own. */
export const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [
    async ({}, provide, { project }) => {
      const backend = await startBackend({
        allowedOrigins: [project.use.baseURL ?? ''],
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates an account that has accepted the terms. */
export function createMember(
  backend: Backend,
  displayName = 'Ada',
  isCurator = false,
): Promise<Account> {
  return backend.createAccount({
    email: createEmail(),
    displayName,
    isCurator,
  });
}

export function launchSignedIn(
  phone: Phone,
  backend: Backend,
  { token, user }: Account,
  options: LaunchOptions = {},
): Promise<void> {
  return phone.launch({
    apiUrl: backend.apiUrl,
    session: { token, user },
    ...options,
  });
}

/** Completes the open sign-in sheet. A new address then needs `submitProfile`. */
export async function signInThroughSheet(
  phone: Phone,
  backend: Backend,
  email: string,
): Promise<void> {
  await submitEmail(phone, email);
  await enterCode(phone, await backend.readSignInCode(email));
}
