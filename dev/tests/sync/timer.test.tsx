import { screen } from '@testing-library/react-native';
import { createSession } from '../../../src/domain/timer/transitions';
import { deleteAccount } from '../../../src/redux/account/accountThunks';
import { startRun } from '../../../src/redux/timer/timerThunks';
import { buildEntry } from '../../../src/services/storage/recordType';
import { timerSessionRecord } from '../../../src/services/storage/timerSessionRecord';
import { renderApp } from '../../../src/testing/renderApp';
import { buildRunPlan } from '../../../src/testing/timerBuilders';
import { createPhoneServices } from '../../fakeServer/testing';
import { buildSession, FIXED_USER } from '../../fakeServer/users';
import { createTestbed } from './testbed';

const HOUR_MS = 3_600_000;

test('a finished run counts once as a use, also after a relaunch', async () => {
  const testbed = createTestbed();
  const phone = await testbed.addPhone();
  const { id } = await phone.createRecord();

  phone.getStore().dispatch(startRun(buildRunPlan({ combinationId: id })));
  await testbed.advanceTime(HOUR_MS);
  await phone.restartApp();

  expect(testbed.getServerRecord(id)?.useCount).toBe(1);
});

test('"Erase local" cancels the alerts of a run in progress', async () => {
  const testbed = createTestbed();
  const phone = await testbed.addPhone();
  const { notifications } = phone.services;
  phone.getStore().dispatch(startRun(buildRunPlan()));
  await testbed.advanceTime(1000);
  expect(notifications.listPending()).not.toEqual([]);

  await phone.runThunk(deleteAccount({ shouldEraseLocal: true }));

  expect(notifications.listPending()).toEqual([]);
});

test('a 401 does not open the sign-in sheet over Run', async () => {
  const { server, serverClock } = createTestbed();
  server.state.revokedTokens.add(buildSession().token);
  const session = createSession(
    'session',
    buildRunPlan(),
    serverClock.getNowMs(),
  );
  const services = await createPhoneServices(server, {
    user: FIXED_USER,
    entries: [buildEntry(timerSessionRecord, session)],
  });

  await renderApp(services);

  expect(await services.secureStorage.readToken()).toBeNull();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with email')).toBeNull();
});
