import type { Fault } from '../../dev/fakeServer/faults';
import {
  buildSession,
  FIXED_USER,
  OTHER_USER,
} from '../../dev/fakeServer/users';
import { DEFAULT_SCHEME_ID } from '../../src/domain/editing/createCombination';
import { buildEntry } from '../../src/services/storage/recordType';
import { queueEntryRecord } from '../../src/services/storage/syncRecords';
import {
  createQueueEntry,
  getEntryKey,
} from '../../src/services/sync/queueEntry';
import { buildCombination } from '../../src/testing/builders';
import { setFaults } from '../support/fakeServer';
import type { LaunchOptions, Phone } from '../support/Phone';
import { enterCode, submitEmail } from '../support/signIn';
import type { Scene } from './scene';

const CODE = '482913';
const RECORDS = [
  buildCombination({ agitationSchemeId: DEFAULT_SCHEME_ID }),
  buildCombination({ agitationSchemeId: DEFAULT_SCHEME_ID, film: 'FP4 Plus' }),
];
const CURATOR = {
  ...FIXED_USER,
  isCurator: true,
  displayName: 'Wilhelmina Featherstonehaugh W',
  email: 'wilhelmina.featherstonehaugh@darkroom.example.com',
};
const WITHDRAWN_RATING = createQueueEntry(FIXED_USER.id, {
  kind: 'rating',
  recordId: buildCombination().id,
  stars: 4,
  title: 'Fomapan 100 · Rodinal 1+100',
});

async function openSettings(phone: Phone, options: LaunchOptions) {
  await phone.launch(options);
  await phone.openTab('Settings');
}

function openAccount(
  phone: Phone,
  faults: Fault[] = [],
  options: LaunchOptions = {},
) {
  return openSettings(phone, {
    session: buildSession(),
    fakeServer: { faults },
    combinations: RECORDS,
    ...options,
  });
}

async function openSheet(phone: Phone, faults: Fault[] = []) {
  await openSettings(phone, { fakeServer: { faults }, isClockStopped: true });
  await phone.press(phone.t('account.signIn.title'));
}

const waitForText = (phone: Phone, text: string) =>
  phone.page.getByText(text).first().waitFor();

function launchWithRefusedSession(
  phone: Phone,
  code: 'unauthorized' | 'account_deleted',
): Promise<void> {
  const fault = { request: 'POST /auth/refresh', error: { status: 401, code } };
  return phone.launch({
    session: buildSession(),
    fakeServer: { faults: [fault] },
  });
}

const SCENE_OPENERS: Record<string, Scene['open']> = {
  'signed-out': phone => openSettings(phone, {}),

  'sign-in-email': openSheet,

  async 'sign-in-invalid-email'(phone) {
    await openSheet(phone);
    await submitEmail(phone, 'ada@example');
  },

  async 'sign-in-timeout'(phone) {
    await openSheet(phone, [{ request: 'POST', delayMs: 60_000 }]);
    await submitEmail(phone, FIXED_USER.email);
    await phone.advanceClock(10_000);
    await waitForText(phone, phone.t('account.errors.timeout'));
  },

  async 'sign-in-code'(phone) {
    await openSheet(phone);
    await submitEmail(phone, FIXED_USER.email);
    await enterCode(phone, CODE.slice(0, 4));
  },

  async 'sign-in-wrong-code'(phone) {
    await openSheet(phone, [
      {
        request: 'POST /auth/login',
        error: { status: 400, code: 'invalid_code' },
      },
    ]);
    await submitEmail(phone, CURATOR.email);
    await enterCode(phone, CODE);
    await phone.advanceClock(30_000);
    await waitForText(phone, phone.t('account.errors.invalid_code'));
  },

  async 'sign-in-profile'(phone) {
    await openSheet(phone);
    await submitEmail(phone, 'new@example.com');
    await enterCode(phone, CODE);
    await waitForText(phone, phone.t('account.profile.welcome'));
  },

  async 'session-expired'(phone) {
    await launchWithRefusedSession(phone, 'unauthorized');
    await waitForText(phone, phone.t('account.reasons.expired.title'));
  },

  async 'deleted-elsewhere'(phone) {
    await launchWithRefusedSession(phone, 'account_deleted');
    await waitForText(phone, phone.t('account.reasons.deleted.title'));
  },

  async synced(phone) {
    await openAccount(phone);
    await waitForText(phone, phone.t('account.sync.status.upToDate'));
  },

  curator: phone =>
    openAccount(phone, [], {
      session: buildSession(CURATOR),
      fakeServer: { users: [CURATOR] },
      combinations: [buildCombination({ ownerId: OTHER_USER.id })],
    }),

  syncing: phone =>
    openAccount(phone, [{ request: 'PUT', delayMs: 5000 }], {
      isClockStopped: true,
    }),

  offline: phone => openAccount(phone, [], { fakeServer: undefined }),

  async 'server-down'(phone) {
    await openAccount(phone, [{ lose: 'request' }], { isClockStopped: true });
    await waitForText(phone, phone.t('account.sync.status.unreachable'));
  },

  async rejected(phone) {
    const error = {
      status: 400,
      code: 'invalid_request',
      fields: { notes: 'too_long' },
    } as const;
    await openAccount(
      phone,
      [{ request: `PUT /combinations/${RECORDS[0]?.id}`, error }],
      {
        entries: [
          buildEntry(
            queueEntryRecord,
            WITHDRAWN_RATING,
            getEntryKey(WITHDRAWN_RATING),
          ),
        ],
      },
    );
    await waitForText(phone, phone.t('account.errors.not_found'));
  },

  async rename(phone) {
    await openAccount(phone);
    await phone.pressRow(FIXED_USER.email);
  },

  async 'sign-out'(phone) {
    await openAccount(phone, [], { fakeServer: undefined });
    await phone.press(phone.t('account.signOut.action'));
  },

  async delete(phone) {
    await openAccount(phone);
    await phone.press(phone.t('account.delete.action'));
  },

  async 'delete-failed'(phone) {
    await openAccount(phone);
    await setFaults(phone, [{ request: 'DELETE', lose: 'request' }]);
    await phone.press(phone.t('account.delete.action'));
    await phone.page.getByRole('dialog').getByRole('switch').click();
    await phone.press(phone.t('account.delete.andErase'));
    await waitForText(phone, phone.t('account.errors.offline'));
  },
};

export const accountScenes: Scene[] = Object.entries(SCENE_OPENERS).map(
  ([name, open]) => ({ name: `account-${name}`, open }),
);
