import { act, screen } from '@testing-library/react-native';
import { createSession } from '../../../src/domain/timer/transitions';
import { buildEntry } from '../../../src/services/storage/recordType';
import { timerSessionRecord } from '../../../src/services/storage/timerSessionRecord';
import {
  buildCombination,
  buildScheme,
  buildStoredValues,
} from '../../../src/testing/builders';
import type { FakeServices } from '../../../src/testing/fakes/services';
import { buildRecordWithPhotos } from '../../../src/testing/photoBuilders';
import { advanceClock, press, renderApp } from '../../../src/testing/renderApp';
import { buildRunPlan } from '../../../src/testing/timerBuilders';
import { createFakeServer } from '../../fakeServer';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';
import { OTHER_USER } from '../../fakeServer/users';

const RECORD = {
  ...buildRecordWithPhotos(OTHER_USER.id, 0),
  notes: 'Soft highlights',
};
const LINK = `https://example.com/c/${RECORD.id}`;

function createServices(options?: PhoneOptions) {
  const server = createFakeServer({ catalogue: [] });
  server.seedData({ combinations: [RECORD] });
  return createPhoneServices(server, options);
}

async function receiveLink(services: FakeServices, url: string) {
  await act(async () => services.links.subscribe.mock.lastCall?.[0](url));
  await advanceClock(services, 100);
}

async function renderRun(initialUrl: string | null = null) {
  const services = await createServices();
  const session = createSession(
    'session',
    buildRunPlan(),
    services.clock.getNowMs(),
  );
  await services.storage.setMany(
    buildStoredValues({ entries: [buildEntry(timerSessionRecord, session)] }),
  );
  services.links.getInitialUrl.mockResolvedValue(initialUrl);
  return renderApp(services);
}

describe('an incoming link', () => {
  test('opens its record while the app runs', async () => {
    const services = await renderApp(await createServices());

    await receiveLink(services, LINK);

    expect(screen.getByText(RECORD.notes)).toBeOnTheScreen();
  });

  test('that is malformed is explained and opens nothing', async () => {
    const services = await renderApp(await createServices());

    await receiveLink(services, LINK.slice(0, -4));

    expect(
      screen.getByText(/does not lead to a combination/),
    ).toBeOnTheScreen();
    expect(screen.getByText('No combinations yet')).toBeOnTheScreen();
  });

  test('does not cover a run that the launch restores', async () => {
    const services = await renderRun(LINK);

    await advanceClock(services, 1000);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.queryByText(RECORD.notes)).toBeNull();
  });

  test('waits until the user leaves Run', async () => {
    const services = await renderRun();
    await receiveLink(services, LINK);
    expect(screen.queryByText(RECORD.notes)).toBeNull();

    await advanceClock(services, 3_600_000);
    await press('Save and close');

    expect(await screen.findByText(RECORD.notes)).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test("gives the server's link for a shared record", async () => {
    const services = await renderApp(await createServices());
    await receiveLink(services, LINK);

    await press(/Send a link/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `Ilford HP5 Plus · EI 400 · ID-11 1+1\n13:00 at 20\u00a0°C\n${LINK}`,
    );
  });

  test('gives the whole recipe as text for a private record', async () => {
    const record = buildCombination({
      notes: 'Fine grain',
      variations: [{ id: 'warm', tempC: 22, seconds: 665, computed: true }],
    });
    const services = await renderApp(
      await createServices({
        combinations: [record],
        schemes: [buildScheme()],
      }),
    );
    await press(/HP5 Plus/);

    await press(/Send as text/);

    const agitation = '   Agitation: 30\u00a0s, then 10\u00a0s every 1:00';
    expect(services.sharing.shareText.mock.lastCall?.[0].split('\n')).toEqual([
      'Ilford HP5 Plus · EI 400 · ID-11 1+1',
      '13:00 at 20\u00a0°C',
      'B&W · 35mm',
      '',
      'Steps',
      '1. Develop 13:00',
      agitation,
      '2. Stop 0:30',
      agitation,
      '3. Fix 5:00',
      agitation,
      '4. Wash 10:00',
      '',
      'Other temperatures',
      '11:05 at 22\u00a0°C (computed)',
      '',
      'Fine grain',
    ]);
  });
});
