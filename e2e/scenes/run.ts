import type { SetupDraft } from '../../src/domain/setup/setupDraft';
import { buildCountedWashSteps } from '../../src/domain/timer/countedWash';
import type { RunPlan } from '../../src/domain/timer/runPlan';
import {
  buildSetupEntry,
  CATALOGUE_IDS,
} from '../../src/testing/setupBuilders';
import { buildRunPlan, buildRunStep } from '../../src/testing/timerBuilders';
import type { LaunchOptions, Phone } from '../support/Phone';
import { launchRun } from '../support/storedRun';
import type { Scene } from './scene';

const DEVELOP_SECONDS = 665;
const RUN_SECONDS = 1595;

const PLAN = buildRunPlan({
  tempC: 22,
  drainWarningSeconds: 10,
  steps: buildRunPlan().steps.map(step =>
    step.kind === 'develop' ? { ...step, seconds: DEVELOP_SECONDS } : step,
  ),
});

const LONG_NAMES: Partial<RunPlan> = {
  film: 'Experimental orthochromatic aerial reconnaissance film 2027',
  developer: 'Home-mixed pyrocatechol and phenidone in propylene glycol',
  dilution: '1.5+3+100',
  steps: [
    buildRunStep({
      name: 'Compensating first development',
      seconds: 4500,
      disposal: 'discard',
      note: 'Keep the tank in the water bath, and tap it twice after every agitation.',
    }),
    buildRunStep({ name: 'Hardening sodium sulphate bath', kind: 'other' }),
  ],
};

interface RunScene {
  seconds: number;
  plan?: Partial<RunPlan>;
  options?: LaunchOptions;
  act?: (phone: Phone) => Promise<void>;
}

const AMBER: LaunchOptions = { preferences: { color: 'amber' } };
const DIM_WHITE: LaunchOptions = { preferences: { color: 'dimWhite' } };
const DENIED: LaunchOptions = { permission: 'denied' };

const RUN_SCENES: Record<string, RunScene> = {
  resting: { seconds: 144 },
  agitating: { seconds: 183, options: AMBER },
  pouring: {
    seconds: DEVELOP_SECONDS + 7,
    plan: { betweenSteps: 'pour' },
    options: DIM_WHITE,
  },
  waiting: { seconds: DEVELOP_SECONDS + 12, plan: { betweenSteps: 'wait' } },
  draining: { seconds: DEVELOP_SECONDS - 8, options: AMBER },
  'start-delay': { seconds: 3, plan: { startDelaySeconds: 10 } },
  'no-agitation': { seconds: 1200 },
  rotary: {
    seconds: 40,
    plan: { steps: [buildRunStep({ isRotary: true })] },
  },
  'counted-wash': { seconds: 6, plan: { steps: buildCountedWashSteps() } },
  paused: {
    seconds: 144,
    act: phone => phone.press(phone.t('run.controls.pause')),
  },
  undo: {
    seconds: 144,
    act: phone => phone.press(phone.t('run.controls.nextStep')),
  },
  locked: {
    seconds: 144,
    async act(phone) {
      await phone.press(phone.t('run.lock.lock'));
      await phone.press(phone.t('run.lock.holdToUnlock'));
    },
  },
  'long-names': { seconds: 4492, plan: LONG_NAMES, options: DENIED },
  'alerts-denied': { seconds: 144, options: DENIED },
  'alerts-denied-dialog': {
    seconds: 144,
    options: DENIED,
    act: phone => phone.press(phone.t('run.alerts.foregroundOnly')),
  },
  'end-dialog': {
    seconds: 1200,
    act: phone => phone.press(phone.t('run.end.action')),
  },
  minimised: {
    seconds: 144,
    act: phone => phone.press(phone.t('run.minimise')),
  },
  done: { seconds: RUN_SECONDS },
  'done-undo': {
    seconds: 1200,
    options: AMBER,
    act: phone => phone.press(phone.t('run.controls.nextStep')),
  },
};

const storedRunScenes: Scene[] = Object.entries(RUN_SCENES).map(
  ([name, { seconds, plan, options, act }]) => ({
    name: `run-${name}`,
    async open(phone) {
      await launchRun(phone, { ...PLAN, ...plan }, seconds, options);
      await act?.(phone);
    },
  }),
);

async function openSetup(
  phone: Phone,
  options: LaunchOptions,
  draft: Partial<SetupDraft> = {},
): Promise<void> {
  await phone.launch({
    ...options,
    entries: [buildSetupEntry(CATALOGUE_IDS.hp5InId11, draft)],
  });
  await phone.openTab('Timer');
}

const pressStart = (phone: Phone, time = '28:30') =>
  phone.press(phone.t('setup.start', { time }));

export const runScenes: Scene[] = [
  ...storedRunScenes,
  {
    name: 'run-start-permission',
    async open(phone) {
      await openSetup(phone, { permission: 'undetermined' });
      await pressStart(phone);
    },
  },
  {
    name: 'run-start-closed-tank',
    async open(phone) {
      await openSetup(phone, { platform: 'ios' });
      await pressStart(phone);
    },
  },
  {
    name: 'run-start-reach',
    async open(phone) {
      const stepOverrides = [
        { stepIndex: 0, stepName: 'Develop', seconds: 7200 },
      ];
      await openSetup(phone, { platform: 'ios' }, { stepOverrides });
      await pressStart(phone, '2:15:30');
      await phone.page.getByText(phone.t('run.start.reach.title')).waitFor();
    },
  },
  {
    name: 'run-start-replace',
    async open(phone) {
      await openSetup(phone, { preferences: { closedTankNoticeSeen: true } });
      await pressStart(phone);
      await phone.press(phone.t('run.minimise'));
      await pressStart(phone);
    },
  },
  {
    name: 'run-start-alarms-off',
    async open(phone) {
      await openSetup(phone, { permission: 'exactAlarmsDenied' });
      await phone.page
        .getByText(phone.t('run.alerts.exactAlarmsDenied'))
        .scrollIntoViewIfNeeded();
    },
  },
];
