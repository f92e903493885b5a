import { buildAdjustedCombination } from '../../domain/setup/adjustedCombination';
import { getDevelopStep } from '../../domain/setup/prepareRun';
import { INITIAL_DEFAULT_STEPS, type StepContent } from '../../domain/steps';
import { buildCombination, buildStoredValues } from '../../testing/builders';
import { createFakeServices } from '../../testing/fakes/services';
import { startRuntime } from '../../testing/startRuntime';
import { preferencesChanged } from '../slices/preferencesSlice';
import { selectPreparedRun } from './setupSelectors';
import {
  changeTemperature,
  chooseCombination,
  overrideStepTime,
} from './setupThunks';

const COMBINATION = buildCombination({ steps: [] });
const PRESOAK: StepContent = {
  name: 'Pre-soak',
  kind: 'presoak',
  seconds: 60,
  useAgitation: false,
};

describe('a typed develop time, after a pre-soak joins the default steps,', () => {
  async function typeTimeAndAddPresoak() {
    const services = createFakeServices();
    await services.storage.setMany(
      buildStoredValues({ combinations: [COMBINATION] }),
    );
    const { dispatch, getState } = (await startRuntime(services)).store;
    dispatch(chooseCombination(COMBINATION.id));
    dispatch(overrideStepTime(0, 600));
    dispatch(
      preferencesChanged({
        defaultSteps: { ...INITIAL_DEFAULT_STEPS, before: [PRESOAK] },
      }),
    );
    return { dispatch, getRun: () => selectPreparedRun(getState())! };
  }

  test('still applies', async () => {
    const { getRun } = await typeTimeAndAddPresoak();

    expect(getDevelopStep(getRun()).seconds).toBe(600);
  });

  test('is saved with the adjusted combination', async () => {
    const { getRun } = await typeTimeAndAddPresoak();

    expect(buildAdjustedCombination(getRun(), undefined)?.baseSeconds).toBe(
      600,
    );
  });

  test('is dropped by a change of temperature', async () => {
    const { dispatch, getRun } = await typeTimeAndAddPresoak();

    dispatch(changeTemperature(24));

    expect(getRun().plan.settings.stepOverrides).toEqual([]);
  });
});
