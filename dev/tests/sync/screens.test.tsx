import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScheme } from '../../../src/testing/builders';
import {
  advanceClock,
  enterText,
  press,
  renderApp,
} from '../../../src/testing/renderApp';
import { createFakeServer, type FakeServer } from '../../fakeServer';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';
import { FIXED_USER, OTHER_USER } from '../../fakeServer/users';
import { buildRecord } from './testbed';

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer({ catalogue: [] });
});

async function openSettings(options?: PhoneOptions) {
  const services = await renderApp(await createPhoneServices(server, options));
  await press('Settings', 'tab');
  return services;
}

async function submitEmail(email: string) {
  await press('Sign in');
  await enterText('Email address', email);
  await press('Continue with email');
}

describe('the sign-in sheet', () => {
  test('signs a member in as soon as the code is complete', async () => {
    await openSettings();
    await submitEmail(' Ada@Example.com ');

    await enterText('Six-digit code', '123 456');

    expect(screen.getByText(FIXED_USER.email)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });

  test('asks a new member for a name and the terms', async () => {
    await openSettings();
    await submitEmail('new@example.com');
    await enterText('Six-digit code', '123456');

    await enterText('Display name', ' Grain ');
    await press('Agree and continue');

    expect([...server.state.users.values()]).toContainEqual(
      expect.objectContaining({ displayName: 'Grain', termsAccepted: true }),
    );
  });

  test('refuses an incomplete address without a request', async () => {
    await openSettings();

    await submitEmail('ada@example');

    expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
    expect(server.requestLines).not.toContain('POST /auth/code');
  });

  test('shows an inline error after 10 s without an answer, and keeps the address', async () => {
    const services = await openSettings();
    server.setFaults([{ delayMs: 60_000 }]);
    await submitEmail(FIXED_USER.email);

    await advanceClock(services, 10_000);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(FIXED_USER.email)).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    await openSettings();
    await submitEmail(FIXED_USER.email);
    server.setFaults([{ error: { status: 400, code: 'invalid_code' } }]);

    await enterText('Six-digit code', '000000');

    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  test('offers a new code after 30 s', async () => {
    const services = await openSettings();
    await submitEmail(FIXED_USER.email);
    expect(
      screen.getByRole('button', { name: 'New code in 30 s' }),
    ).toBeDisabled();

    await advanceClock(services, 30_000);
    await press('Send a new code');

    expect(screen.getByText('A new code is on its way')).toBeOnTheScreen();
  });

  test('reopens on the code after it was closed', async () => {
    await openSettings();
    await submitEmail(FIXED_USER.email);

    await press('Close');
    await press('Sign in');

    expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test('reopens with the address after a 401', async () => {
    await openSettings({ user: FIXED_USER });
    server.setFaults([{ error: { status: 401, code: 'unauthorized' } }]);

    await press('Sync now');

    expect(screen.getByDisplayValue(FIXED_USER.email)).toBeOnTheScreen();
  });
});

describe('the account section', () => {
  test('counts the changes that wait for a connection', async () => {
    await openSettings({
      user: FIXED_USER,
      isConnected: false,
      combinations: [buildRecord(), buildRecord()],
    });

    expect(screen.getByText(/^2 changes waiting/)).toBeOnTheScreen();
  });

  test('names a rejected record and its invalid fields', async () => {
    const fields = { 'steps.0.name': 'too_long', ei: 'too_large' } as const;
    server.setFaults([
      {
        request: 'PUT',
        error: { status: 400, code: 'invalid_request', fields },
      },
    ]);

    await openSettings({ user: FIXED_USER, combinations: [buildRecord()] });

    expect(
      screen.getByText('Not synced: HP5 Plus · ID-11 1+1'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/did not accept: EI, steps/)).toBeOnTheScreen();
  });

  test('re-creates records whose ids another account has, with their scheme', async () => {
    const scheme = buildScheme();
    const record = buildRecord({ agitationSchemeId: scheme.id });
    server.seedData({
      schemes: [{ ...scheme, ownerId: OTHER_USER.id }],
      combinations: [{ ...record, ownerId: OTHER_USER.id }],
    });
    await openSettings({
      user: FIXED_USER,
      schemes: [scheme],
      combinations: [record],
    });

    await act(async () =>
      screen
        .getAllByText('Keep as mine')
        .slice(0, 1)
        .forEach(button => fireEvent.press(button)),
    );

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect([...server.state.combinations.values()]).toMatchObject([
      { id: record.id, ownerId: OTHER_USER.id, deleted: false },
      { film: record.film, ownerId: FIXED_USER.id, deleted: false },
    ]);
  });

  test('changes the display name', async () => {
    await openSettings({ user: FIXED_USER });

    await press(/ada@example.com/);
    await enterText('Display name', 'Ada L');
    await press('Save');

    expect(screen.getByText('Ada L')).toBeOnTheScreen();
  });

  test.each([true, false])(
    'shows Catalogue admin only to a curator (isCurator: %s)',
    async isCurator => {
      await openSettings({ user: { ...FIXED_USER, isCurator } });

      expect(screen.queryByText('Catalogue admin') !== null).toBe(isCurator);
    },
  );
});
