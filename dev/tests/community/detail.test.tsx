import { screen } from '@testing-library/react-native';
import { buildCombination } from '../../../src/testing/builders';
import { openCatalogueRecord } from '../../../src/testing/catalogueActions';
import {
  advanceClock,
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../../src/testing/renderApp';
import type { FakeServer } from '../../fakeServer';
import { buildSharedRecord } from '../../fakeServer/sharedRecords';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';
import { FIXED_USER } from '../../fakeServer/users';
import {
  createServer,
  listRowFilms,
  openCommunity,
  publishRecord,
  setConnected,
} from './testbed';

const RECORD = buildSharedRecord({ baseSeconds: 900 });
const MEMBER = { user: FIXED_USER };

let server: FakeServer;

beforeEach(() => {
  server = createServer([RECORD]);
});

async function openRecord(options?: PhoneOptions) {
  const services = await openCommunity(server, options);
  await press(/by Ben$/);
  return services;
}

describe('the catalogue and the community', () => {
  test('a shared time is compared with the published one', async () => {
    await openRecord();
    expect(screen.getByText('15% longer than published')).toBeVisible();
  });

  test('a catalogue record lists shared times of its dilution only', async () => {
    server.seedData({ combinations: [buildSharedRecord({ dilution: '1+3' })] });
    await renderApp(await createPhoneServices(server));
    await openCatalogueRecord('hp5 id11 1:1', /HP5 Plus, ID-11 1\+1, EI 400/);
    expect(screen.getAllByText('by Ben')).toHaveLength(1);
  });

  test('a catalogue record lists a time that is shared under a short film name', async () => {
    server = createServer([
      buildSharedRecord({ film: 'HP5', manufacturer: '' }),
    ]);
    await renderApp(await createPhoneServices(server));
    await openCatalogueRecord('hp5 id11 1:1', /HP5 Plus, ID-11 1\+1, EI 400/);
    expect(screen.getByText('by Ben')).toBeVisible();
  });
});

describe('a record that was started once', () => {
  async function openSetup() {
    const services = await openRecord();
    await press('Start timer');
    return services;
  }

  const CHANGE_PATTERN = /Develop at 20\s°C: was 15:00, now 10:00/;
  const findStartButton = (total: string) =>
    screen.findByRole('button', { name: `Start · ${total} in all` });

  test('is ready to run offline after a relaunch', async () => {
    const services = await openSetup();
    await setConnected(services, false);
    await relaunchApp(services);
    await press('Timer', 'tab');
    expect(await findStartButton('30:30')).toBeVisible();
  });

  test('stays usable, with a notice, after it is withdrawn', async () => {
    await openSetup();
    await publishRecord(server, { ...RECORD, shared: false });
    expect(screen.getByText(/Your saved copy still works/)).toBeVisible();
    expect(await findStartButton('30:30')).toBeVisible();
  });

  test('keeps its times, and shows old and new, after an edit', async () => {
    await openSetup();
    await publishRecord(server, { ...RECORD, baseSeconds: 600 });
    expect(screen.getByText(CHANGE_PATTERN)).toBeVisible();
    expect(await findStartButton('30:30')).toBeVisible();
  });

  test('takes the new times once the user accepts them', async () => {
    await openSetup();
    await publishRecord(server, { ...RECORD, baseSeconds: 600 });
    await press('Use the new version');
    expect(await findStartButton('25:30')).toBeVisible();
    expect(screen.queryByText(CHANGE_PATTERN)).toBeNull();
  });

  test('shows offline an edit that an earlier launch found', async () => {
    const services = await openSetup();
    server.seedData({ combinations: [{ ...RECORD, baseSeconds: 600 }] });
    await relaunchApp(services);
    await setConnected(services, false);
    await relaunchApp(services);
    await press('Timer', 'tab');
    expect(screen.getByText(CHANGE_PATTERN)).toBeVisible();
  });
});

test('an unsaved record that is withdrawn is no longer shown', async () => {
  await openRecord();
  await publishRecord(server, { ...RECORD, shared: false });
  expect(screen.getByText('Combination not found')).toBeVisible();
});

describe('rating', () => {
  test('resumes after signing in', async () => {
    await openRecord();
    await press('Rate 4 stars', 'radio');
    await enterText('Email address', FIXED_USER.email);
    await press('Continue with email');
    await enterText('Six-digit code', '123456');
    expect(await screen.findByText('1 rating')).toBeVisible();
  });

  test('is shown as pending while offline, and sent afterwards', async () => {
    const services = await openRecord(MEMBER);
    await setConnected(services, false);
    await press('Rate 3 stars', 'radio');
    expect(screen.getByText(/Not sent yet/)).toBeVisible();
    await setConnected(services, true);
    await advanceClock(services, 0);
    expect(screen.getByText('3.0')).toBeVisible();
  });

  test('shows the cause of a refusal, and no stars', async () => {
    await openRecord(MEMBER);
    server.setFaults([
      { request: 'PUT', error: { status: 404, code: 'not_found' } },
    ]);
    await press('Rate 3 stars', 'radio');
    expect(await screen.findByText(/is no longer available/)).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('an own record', () => {
  const { id, agitationSchemeId } = buildSharedRecord();

  async function openOwnRecord() {
    const combinations = [buildCombination({ id, agitationSchemeId })];
    await renderApp(
      await createPhoneServices(server, { ...MEMBER, combinations }),
    );
    await press(/HP5 Plus/);
  }

  test('cannot be rated', async () => {
    await openOwnRecord();
    expect(screen.queryByText('Your rating')).toBeNull();
  });

  test('can be shared and unshared', async () => {
    await openOwnRecord();
    await press('Share');
    await screen.findByText('Shared in Community');
    await press('Unshare');
    await screen.findByText('Only you can see this');
    expect(server.state.combinations.get(id)?.shared).toBe(false);
  });
});

describe('moderation', () => {
  async function sendReport() {
    await press('Report this combination');
    await press('Spam or advertising', 'radio');
    await enterText('Details (optional)', 'A shop link');
    await press('Send report');
  }

  async function blockAuthor() {
    await press('Block this member');
    await press('Block');
  }

  test('a report reaches the server with its reason', async () => {
    await openRecord(MEMBER);
    await sendReport();
    expect([...server.state.reports.values()]).toMatchObject([
      { combinationId: RECORD.id, reason: 'spam', comment: 'A shop link' },
    ]);
  });

  test('the report sheet follows the sign-in sheet', async () => {
    await openRecord();
    await press('Report this combination');
    await enterText('Email address', FIXED_USER.email);
    await press('Continue with email');
    await enterText('Six-digit code', '123456');
    expect(await screen.findByText('Spam or advertising')).toBeVisible();
  });

  test('a report that fails keeps its text', async () => {
    await setConnected(await openRecord(MEMBER), false);
    await sendReport();
    expect(screen.getByDisplayValue('A shop link')).toBeVisible();
  });

  test('blocking removes the author from the list', async () => {
    await openRecord(MEMBER);
    await blockAuthor();
    expect(screen.getByText('Nothing shared yet')).toBeVisible();
  });

  test('unblocking brings the author back', async () => {
    const services = await openRecord(MEMBER);
    await blockAuthor();
    await press('Settings', 'tab');
    await press('Blocked members');
    await press('Unblock: Ben');
    await press('Back');
    await press('Community', 'tab');
    await advanceClock(services, 2000);
    expect(listRowFilms()).toHaveLength(1);
  });
});
