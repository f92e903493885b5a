import { NO_ADJUSTMENTS } from '../../src/domain/setup/runSettings';
import { buildBatchEntry } from '../../src/services/storage/batchRecord';
import { buildCombination, buildScheme } from '../../src/testing/builders';
import {
  buildBatch,
  buildSetupEntry,
  CATALOGUE_IDS,
} from '../../src/testing/setupBuilders';
import type { LaunchOptions, Phone } from '../support/Phone';
import type { Scene } from './scene';

const TANK = { presetId: 'patersonTwo35', volumeMl: 580 };

const SIMPLE: LaunchOptions = {
  entries: [buildSetupEntry(CATALOGUE_IDS.hp5InId11, { tempC: 22 })],
  preferences: { tank: TANK, rollCount: 2 },
};

const batch = buildBatch({ developedRollCount: 8 });

const WITH_BATCH: LaunchOptions = {
  entries: [
    buildBatchEntry(batch),
    buildSetupEntry(CATALOGUE_IDS.portraInTetenal, {
      batch,
      adjustments: { ...NO_ADJUSTMENTS, pushStops: 1, rotary: true },
    }),
  ],
  preferences: { tank: { presetId: 'jobo1520', volumeMl: 240 } },
};

const rodinal = buildCombination({
  manufacturer: '',
  film: 'A hand-rolled surveillance film from the back of the freezer',
  developer: 'Rodinal',
  dilution: '1+100',
});

async function openSetup(phone: Phone, options: LaunchOptions): Promise<void> {
  await phone.launch(options);
  await phone.openTab('Timer');
  await phone.page
    .getByText(phone.t('setup.steps.title'), { exact: true })
    .waitFor();
}

function buildScene(
  name: string,
  options: LaunchOptions,
  ...rowLabels: ((phone: Phone) => string)[]
): Scene {
  return {
    name,
    async open(phone) {
      await openSetup(phone, options);
      for (const getLabel of rowLabels) {
        await phone.pressRow(getLabel(phone));
      }
    },
  };
}

export const setupScenes: Scene[] = [
  {
    name: 'setup-empty',
    async open(phone) {
      await phone.launch();
      await phone.openTab('Timer');
      await phone.page.getByText(phone.t('setup.empty.title')).waitFor();
    },
  },
  {
    name: 'setup-removed',
    async open(phone) {
      await phone.launch({ entries: [buildSetupEntry('absent')] });
      await phone.openTab('Timer');
      await phone.page.getByText(phone.t('setup.removed.title')).waitFor();
    },
  },
  buildScene('setup-simple', SIMPLE),
  buildScene('setup-caution', {
    entries: [buildSetupEntry(CATALOGUE_IDS.triXInHc110)],
  }),
  buildScene('setup-colour-batch', WITH_BATCH),
  buildScene('setup-batch-suggestion', {
    entries: [
      buildBatchEntry(batch),
      buildSetupEntry(CATALOGUE_IDS.portraInTetenal),
    ],
  }),
  buildScene('setup-warnings', {
    combinations: [rodinal],
    schemes: [buildScheme()],
    entries: [
      buildSetupEntry(rodinal.id, {
        tempC: 27,
        adjustments: { ...NO_ADJUSTMENTS, percent: -20 },
      }),
    ],
    preferences: {
      tank: { presetId: null, volumeMl: 300 },
      countedWash: true,
      betweenSteps: 'pour',
      startDelaySeconds: 10,
    },
  }),
  buildScene(
    'setup-picker',
    { ...SIMPLE, combinations: [rodinal] },
    () => 'HP5 Plus',
  ),
  buildScene(
    'setup-temperature',
    SIMPLE,
    ({ t }) => `${t('setup.temperature.label')}, `,
  ),
  buildScene('setup-tank', SIMPLE, ({ t }) =>
    t('chemistry.tanks.patersonTwo35'),
  ),
  buildScene(
    'setup-step',
    SIMPLE,
    ({ t }) => `${t('common.stepNames.Wash')}, `,
  ),
  buildScene('setup-between-steps', SIMPLE, ({ t }) =>
    t('setup.between.title'),
  ),
  buildScene('setup-options', SIMPLE, ({ t }) => t('setup.options.label')),
  buildScene(
    'setup-percentage',
    SIMPLE,
    ({ t }) => t('setup.options.label'),
    ({ t }) => t('setup.percent.label'),
  ),
  buildScene(
    'setup-batch-choice',
    WITH_BATCH,
    ({ t }) => `${t('setup.batch.label')} ${batch.name}`,
  ),
];
