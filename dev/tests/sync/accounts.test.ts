import {
  deleteAccount,
  signIn,
  signOut,
} from '../../../src/redux/account/accountThunks';
import { duplicateToMine } from '../../../src/redux/editor/combinationThunks';
import { saveLogEntry } from '../../../src/redux/log/logThunks';
import {
  selectIsCurator,
  selectSignInPrompt,
  selectUser,
  selectUserId,
} from '../../../src/redux/slices/accountSlice';
import { selectLogEntries } from '../../../src/redux/slices/logSlice';
import { selectPersonalCombinations } from '../../../src/redux/slices/personalSlice';
import {
  rateCombination,
  setCombinationShared,
} from '../../../src/redux/sync/queueThunks';
import { recreateConflictingRecords } from '../../../src/redux/sync/recreateRecords';
import { buildScheme } from '../../../src/testing/builders';
import { buildLogEntry } from '../../../src/testing/logBuilders';
import { buildSession, FIXED_USER, OTHER_USER } from '../../fakeServer/users';
import { buildRecord, createTestbed, type TestPhone } from './testbed';

const CODE = '123456';

let testbed: ReturnType<typeof createTestbed>;

beforeEach(() => {
  testbed = createTestbed();
});

async function switchToOtherUser(phone: TestPhone) {
  await phone.runThunk(signOut());
  testbed.server.setFaults([]);
  await phone.runThunk(signIn(OTHER_USER.email, CODE));
}

describe('the session', () => {
  test('survives a restart without a connection', async () => {
    const phone = await testbed.addPhone({ user: undefined });
    await phone.runThunk(signIn(FIXED_USER.email, CODE));
    await phone.setConnected(false);

    await phone.restartApp();

    expect(selectUser(phone.getState())).toEqual(FIXED_USER);
  });

  test('keeps its token out of the ordinary storage', async () => {
    const phone = await testbed.addPhone({ user: undefined });

    await phone.runThunk(signIn(FIXED_USER.email, CODE));

    const token = await phone.services.secureStorage.readToken();
    expect(token).toEqual(expect.any(String));
    expect([...phone.services.storage.values.values()].join()).not.toContain(
      token,
    );
  });

  test('is renewed at launch, with the curator flag', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setCuratorFlag(true);

    await phone.restartApp();

    expect(selectIsCurator(phone.getState())).toBe(true);
  });

  test('is not brought back by a renewal that completes after sign-out', async () => {
    testbed.server.setFaults([
      { request: 'POST /auth/refresh', delayMs: 1000 },
    ]);
    const phone = await testbed.addPhone();

    await phone.runThunk(signOut());
    await testbed.advanceTime(1000);

    expect(selectUser(phone.getState())).toBeUndefined();
    expect(await phone.services.secureStorage.readToken()).toBeNull();
  });

  test('is revoked on the server by signing out', async () => {
    const phone = await testbed.addPhone();

    await phone.runThunk(signOut());

    expect(testbed.server.state.revokedTokens).toContain(buildSession().token);
  });

  test('is revoked on reconnecting after an offline sign-out and a restart', async () => {
    const phone = await testbed.addPhone();
    await phone.setConnected(false);
    await phone.runThunk(signOut());
    await phone.restartApp();
    expect(selectUser(phone.getState())).toBeUndefined();

    await phone.setConnected(true);

    expect(testbed.server.state.revokedTokens).toContain(buildSession().token);
    expect(await phone.services.secureStorage.readToken()).toBeNull();
  });

  test('is revoked by the next sign-in after a failed sign-out request', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([
      { request: 'POST /auth/logout', lose: 'request' },
    ]);

    await switchToOtherUser(phone);

    expect([...testbed.server.state.revokedTokens]).toEqual([
      buildSession().token,
    ]);
  });

  test('leaves no token when the server had revoked it already', async () => {
    const phone = await testbed.addPhone();
    testbed.server.state.revokedTokens.add(buildSession().token);

    await phone.runThunk(signOut());

    expect(await phone.services.secureStorage.readToken()).toBeNull();
  });

  test('survives a late response to the previous sign-out', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'POST /auth/logout', delayMs: 1000 }]);
    await switchToOtherUser(phone);

    await testbed.advanceTime(1000);
    await phone.restartApp();

    expect(selectUser(phone.getState())).toEqual(OTHER_USER);
  });

  test('stays ended when an offline sign-out cannot remove the stored user', async () => {
    const phone = await testbed.addPhone();
    await phone.setConnected(false);
    phone.services.storage.removeMany = () =>
      Promise.reject(new Error('The storage failed'));
    await phone.runThunk(signOut());

    await phone.restartApp();

    expect(selectUser(phone.getState())).toBeUndefined();
  });

  test('never pairs a new user with the token of the previous one', async () => {
    const phone = await testbed.addPhone();
    const rejectAccess = () => Promise.reject(new Error('The keychain failed'));
    phone.services.secureStorage.removeToken = rejectAccess;
    phone.services.secureStorage.writeToken = rejectAccess;
    await expect(switchToOtherUser(phone)).rejects.toThrow();
    await phone.setConnected(false);

    await phone.restartApp();

    expect(selectUser(phone.getState())).toBeUndefined();
  });

  test('counts as signed out when the keychain fails', async () => {
    const phone = await testbed.addPhone();
    phone.services.secureStorage.readToken = () =>
      Promise.reject(new Error('The keychain is locked'));

    await phone.restartApp();

    expect(phone.getState().app.startupStatus).toBe('ready');
    expect(selectUser(phone.getState())).toBeUndefined();
  });

  test('is restored by the launch after one failed keychain read', async () => {
    const phone = await testbed.addPhone();
    jest
      .spyOn(phone.services.secureStorage, 'readToken')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await phone.restartApp();

    await phone.restartApp();

    expect(selectUser(phone.getState())).toEqual(FIXED_USER);
  });
});

describe('a 401', () => {
  async function editWithRevokedToken() {
    const phone = await testbed.addPhone();
    testbed.server.state.revokedTokens.add(buildSession().token);
    return { phone, record: await phone.createRecord() };
  }

  test('clears the session and asks for sign-in', async () => {
    const { phone } = await editWithRevokedToken();

    expect(await phone.services.secureStorage.readToken()).toBeNull();
    expect(selectSignInPrompt(phone.getState())).toEqual({
      reason: 'expired',
      email: FIXED_USER.email,
    });
  });

  test('keeps the queue for the next sign-in', async () => {
    const { phone, record } = await editWithRevokedToken();

    await phone.runThunk(signIn(FIXED_USER.email, CODE));

    expect(testbed.getServerRecord(record.id)?.ownerId).toBe(FIXED_USER.id);
  });

  test('for an earlier session leaves the new session alone', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([
      {
        request: 'PUT',
        delayMs: 1000,
        error: { status: 401, code: 'unauthorized' },
      },
    ]);
    await phone.createRecord();

    await switchToOtherUser(phone);
    await testbed.advanceTime(1000);

    expect(selectUserId(phone.getState())).toBe(OTHER_USER.id);
  });
});

describe('two accounts on one phone', () => {
  test('records made signed out join the first account that signs in', async () => {
    const phone = await testbed.addPhone({ user: undefined });
    const { id } = await phone.createRecord();
    testbed.server.setFaults([{ request: 'PUT', lose: 'request' }]);
    await phone.runThunk(signIn(FIXED_USER.email, CODE));

    await switchToOtherUser(phone);

    expect(phone.getRecord(id)?.ownerId).toBe(FIXED_USER.id);
  });

  test('the queue of the first is not uploaded by the second', async () => {
    const shared = buildRecord({ ownerId: null });
    testbed.server.seedData({ combinations: [shared] });
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'PUT', lose: 'request' }]);
    const record = await phone.createRecord();
    await phone.runThunk(rateCombination(shared, 5));

    await switchToOtherUser(phone);
    await phone.editRecord(record, { notes: 'Edited by the second' });

    expect(testbed.getServerRecord(record.id)).toBeUndefined();
    expect(testbed.server.state.ratings.size).toBe(0);
  });

  test('a push in progress does not continue with the token of the second', async () => {
    const phone = await testbed.addPhone({ isConnected: false });
    await phone.createRecord();
    const waiting = await phone.createRecord();
    testbed.server.setFaults([{ request: 'PUT', delayMs: 1000 }]);
    await phone.setConnected(true);

    await switchToOtherUser(phone);
    await testbed.advanceTime(5000);

    expect(testbed.getServerRecord(waiting.id)).toBeUndefined();
  });

  test('the second syncs a duplicate of a record of the first, with its scheme', async () => {
    const phone = await testbed.addPhone();
    const scheme = buildScheme();
    await phone.saveRecords({ schemes: [scheme] });
    const record = await phone.createRecord({ agitationSchemeId: scheme.id });
    await switchToOtherUser(phone);

    const copyId = await phone.runThunk(duplicateToMine(record));

    expect(testbed.getServerRecord(copyId)?.ownerId).toBe(OTHER_USER.id);
  });

  test('a record made signed out with a scheme of the first syncs with the second', async () => {
    const phone = await testbed.addPhone();
    const scheme = buildScheme();
    await phone.saveRecords({ schemes: [scheme] });
    await phone.runThunk(signOut());
    const { id } = await phone.createRecord({ agitationSchemeId: scheme.id });

    await phone.runThunk(signIn(OTHER_USER.email, CODE));

    expect(testbed.getServerRecord(id)?.ownerId).toBe(OTHER_USER.id);
  });

  test('a record that is kept under a new id keeps its log entries', async () => {
    const record = buildRecord();
    testbed.server.seedData({
      combinations: [{ ...record, ownerId: OTHER_USER.id }],
    });
    const phone = await testbed.addPhone({ combinations: [record] });
    const entry = buildLogEntry({ combinationId: record.id });
    await phone.runThunk(saveLogEntry(entry));

    await phone.runThunk(recreateConflictingRecords());

    const [copy] = selectPersonalCombinations(phone.getState());
    expect(copy?.id).not.toBe(record.id);
    expect(selectLogEntries(phone.getState())).toMatchObject([
      { combinationId: copy?.id },
    ]);
  });

  test('the second cannot share a record of the first', async () => {
    const phone = await testbed.addPhone();
    const { id } = await phone.createRecord();

    await switchToOtherUser(phone);

    await expect(
      phone.runThunk(setCombinationShared(id, true)),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('deleting the account', () => {
  test('keeps the local records, unowned and unshared', async () => {
    const phone = await testbed.addPhone();
    const { id } = await phone.createRecord();
    await phone.runThunk(setCombinationShared(id, true));

    await phone.runThunk(deleteAccount({ shouldEraseLocal: false }));
    await phone.restartApp();

    expect(phone.getRecord(id)).toMatchObject({
      ownerId: null,
      shared: false,
      deleted: false,
    });
  });

  test('with "Erase local" leaves what a first launch stores', async () => {
    const phone = await testbed.addPhone({
      preferences: { volume: 10 },
      entries: [{ key: 'anyKind/1', value: '{}' }],
    });
    await phone.createRecord();

    await phone.runThunk(deleteAccount({ shouldEraseLocal: true }));

    expect([...phone.services.storage.values.keys()]).toEqual([]);
    expect(phone.getState()).toMatchObject({
      app: { startupStatus: 'ready' },
      account: { session: null, prompt: null },
    });
    expect(phone.getState().preferences.volume).not.toBe(10);
  });

  test('erases nothing when the server fails', async () => {
    const phone = await testbed.addPhone();
    const { id } = await phone.createRecord();
    testbed.server.setFaults([{ request: 'DELETE /me', lose: 'request' }]);

    await expect(
      phone.runThunk(deleteAccount({ shouldEraseLocal: true })),
    ).rejects.toMatchObject({ kind: 'offline' });

    expect(phone.getRecord(id)?.ownerId).toBe(FIXED_USER.id);
  });

  test('completes when a concurrent request gets its 401 first', async () => {
    const phone = await testbed.addPhone();
    testbed.server.setFaults([{ request: 'DELETE /me', delayMs: 1000 }]);
    const deletion = phone.runThunk(deleteAccount({ shouldEraseLocal: false }));

    await phone.requestSync();
    await testbed.advanceTime(1000);

    expect(await deletion).toEqual({ isPhoneUpdated: true });
    expect(selectSignInPrompt(phone.getState())).toBeNull();
  });

  test('lets another phone bring its records to any new account', async () => {
    const [first, second] = [
      await testbed.addPhone(),
      await testbed.addPhone(),
    ];
    const { id } = await second.createRecord();
    await first.runThunk(deleteAccount({ shouldEraseLocal: true }));
    await second.requestSync();
    expect(selectSignInPrompt(second.getState())?.reason).toBe('deleted');

    await second.runThunk(signIn(OTHER_USER.email, CODE));

    expect(testbed.getServerRecord(id)?.ownerId).toBe(OTHER_USER.id);
  });

  test('lets a signed-out phone bring its records to a new account of that address', async () => {
    const [first, second] = [
      await testbed.addPhone(),
      await testbed.addPhone({ user: undefined }),
    ];
    await second.runThunk(signIn(FIXED_USER.email, CODE));
    const { id } = await second.createRecord();
    await second.runThunk(signOut());
    await first.runThunk(deleteAccount({ shouldEraseLocal: true }));

    await second.runThunk(signIn(FIXED_USER.email, CODE));

    expect(testbed.getServerRecord(id)).toMatchObject({
      ownerId: selectUserId(second.getState()),
    });
  });
});
