import fc from 'fast-check';
import type { Combination } from '../../../src/domain/combination';
import { listRecords } from '../../../src/domain/recordTable';
import { selectPersonalCombinations } from '../../../src/redux/slices/personalSlice';
import { buildScheme } from '../../../src/testing/builders';
import { createId } from '../../../src/services/ids';
import type { Fault } from '../../fakeServer/faults';
import {
  buildRecord,
  createTestbed,
  RETRY_WINDOW_MS,
  type TestPhone,
} from './testbed';

const SEED = 20270111;
const SCENARIO_COUNT = 100;
const LEHMER_MODULUS = 2 ** 31 - 1;
const DAY_MS = 86_400_000;

const FAULTS: Fault[] = [
  { lose: 'response' },
  { lose: 'request' },
  { delayMs: 3000 },
  { delayMs: 20_000 },
  { error: { status: 503, code: 'unavailable' } },
  { error: { status: 500, code: 'internal' } },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...(['create', 'edit', 'edit', 'edit', 'delete'] as const),
    ...(['toggleConnection', 'restart', 'fault', 'closeSockets'] as const),
  ),
  phoneIndex: fc.constantFrom(0, 1, 2),
  choice: fc.nat(1000),
  /** Always positive, so that any two edits have a true order. */
  pauseMs: fc.integer({ min: 100, max: 5000 }),
});

const scenarioArbitrary = fc.record({
  skewsMs: fc.array(fc.integer({ min: -DAY_MS, max: DAY_MS }), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Returns the notes of each undeleted record, by id. */
function describeLiveRecords(records: Iterable<Combination>) {
  return Object.fromEntries(
    [...records]
      .filter(record => !record.deleted)
      .map(record => [record.id, record.notes]),
  );
}

async function createSimulation(skewsMs: number[]) {
  const testbed = createTestbed();
  const phones: TestPhone[] = [];
  /** The version that was saved last in true time, by record id. */
  const finalVersions = new Map<string, Combination>();

  for (const skewMs of skewsMs) {
    const phone = await testbed.addPhone();
    phone.services.clock.shiftWallClock(skewMs);
    await phone.requestSync();
    phones.push(phone);
  }

  async function saveVersion(phone: TestPhone, record: Combination) {
    const version = {
      ...record,
      notes: `Saved at ${testbed.serverClock.getMonotonicMs()}`,
    };
    finalVersions.set(version.id, version);
    await phone.saveRecords({ combinations: [version] });
  }

  async function applyStep(phone: TestPhone, { action, choice }: Step) {
    const records = [...selectPersonalCombinations(phone.getState())].sort(
      (a, b) => a.id.localeCompare(b.id),
    );
    const record = records[choice % records.length];
    switch (action) {
      case 'toggleConnection':
        return phone.setConnected(!phone.services.connectivity.isConnected());
      case 'restart':
        return phone.restartApp();
      case 'fault':
        return testbed.server.setFaults([
          { ...FAULTS[choice % FAULTS.length], count: 1 + (choice % 5) },
        ]);
      case 'closeSockets':
        return testbed.server.closeSockets();
      default:
        if (record && action !== 'create') {
          return saveVersion(phone, {
            ...record,
            deleted: action === 'delete',
          });
        }
        const scheme = buildScheme({ id: createId() });
        await phone.saveRecords({ schemes: [scheme] });
        return saveVersion(
          phone,
          buildRecord({ agitationSchemeId: scheme.id }),
        );
    }
  }

  return { testbed, phones, finalVersions, applyStep };
}

// The retries' jitter is the only input that SEED would not determine.
beforeEach(() => {
  let lehmerState = SEED;
  jest.spyOn(Math, 'random').mockImplementation(() => {
    lehmerState = (lehmerState * 48_271) % LEHMER_MODULUS;
    return lehmerState / LEHMER_MODULUS;
  });
});

afterEach(() => jest.restoreAllMocks());

test('three phones with lost responses, restarts and skewed clocks converge on every final edit', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ skewsMs, steps }) => {
      const { testbed, phones, finalVersions, applyStep } =
        await createSimulation(skewsMs);
      for (const step of steps) {
        await applyStep(phones[step.phoneIndex] as TestPhone, step);
        await testbed.advanceTime(step.pauseMs);
      }

      testbed.server.setFaults([]);
      await Promise.all(phones.map(phone => phone.setConnected(true)));
      await testbed.advanceTime(2 * RETRY_WINDOW_MS);

      const { combinations } = testbed.server.state;
      const expected = describeLiveRecords(finalVersions.values());
      expect(combinations.size).toBe(finalVersions.size);
      expect(describeLiveRecords(combinations.values())).toEqual(expected);
      for (const phone of phones) {
        const { personal, sync } = phone.getState();
        expect(describeLiveRecords(listRecords(personal.combinations))).toEqual(
          expected,
        );
        expect(personal.schemes).toEqual(
          phones[0]?.getState().personal.schemes,
        );
        expect(sync.queue).toEqual({});
      }
    }),
    { seed: SEED, numRuns: SCENARIO_COUNT, endOnFailure: true },
  );
}, 300_000);
