import { createId } from '../../services/ids';
import { DEFAULT_PREFERENCES } from '../preferences';
import { createCombination } from './createCombination';

const CONTEXT = { createId, defaultSteps: DEFAULT_PREFERENCES.defaultSteps };
const MINIMAL = { film: 'HP5', ei: 400, developer: 'ID-11', baseSeconds: 780 };

test('gives a minimal B&W record 20 °C and the default steps', () => {
  expect(createCombination(MINIMAL, CONTEXT)).toMatchObject({
    source: 'mine',
    baseTempC: 20,
    steps: [
      { order: 1, kind: 'develop', seconds: 780 },
      { order: 2, kind: 'stop', seconds: 30 },
      { order: 3, kind: 'fix', seconds: 300 },
      { order: 4, kind: 'wash', seconds: 600 },
    ],
  });
});

test('gives a colour record no B&W steps and no compensation', () => {
  expect(
    createCombination({ ...MINIMAL, process: 'c41' }, CONTEXT),
  ).toMatchObject({
    temperatureCompensated: false,
    steps: [{ kind: 'develop' }],
  });
});

test('recomputes a computed variation and keeps a typed one', () => {
  const variations = [
    { id: 'a', tempC: 22, seconds: 100, computed: true },
    { id: 'b', tempC: 24, seconds: 100, computed: false },
  ];

  expect(
    createCombination({ ...MINIMAL, variations }, CONTEXT).variations,
  ).toMatchObject([{ seconds: 665 }, { seconds: 100 }]);
});

test('drops the develop step’s temperature range when the base leaves it', () => {
  const developStep = {
    id: 'a',
    name: 'Develop',
    kind: 'develop' as const,
    seconds: 195,
    useAgitation: true,
    tempC: 37,
    tempCMax: 38,
  };

  expect(
    createCombination(
      { ...MINIMAL, baseTempC: 39, steps: [developStep] },
      CONTEXT,
    ).steps,
  ).toMatchObject([{ tempC: 39, tempCMax: undefined }]);
});
