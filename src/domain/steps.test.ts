import { buildCombination } from '../testing/builders';
import { defaultStepsSchema, resolveSteps, type StepContent } from './steps';

const PRESOAK: StepContent = {
  name: 'Pre-soak',
  kind: 'presoak',
  seconds: 60,
  useAgitation: false,
};
const FIX: StepContent = { ...PRESOAK, name: 'Fix', kind: 'fix' };
const DEFAULT_STEPS = { before: [PRESOAK], after: [FIX] };

test('a record without steps develops between the default steps', () => {
  const record = buildCombination({ steps: [], baseSeconds: 780 });

  expect(resolveSteps(record, DEFAULT_STEPS)).toMatchObject([
    PRESOAK,
    { kind: 'develop', seconds: 780 },
    FIX,
  ]);
});

test('a record with steps ignores the default steps', () => {
  const record = buildCombination();

  expect(resolveSteps(record, DEFAULT_STEPS)).toEqual(record.steps);
});

test.each([
  ['a second develop step', [{ ...FIX, kind: 'develop' }]],
  ['16 steps in all', Array(14).fill(FIX)],
])('default steps with %s are invalid', (_name, after) => {
  expect(
    defaultStepsSchema.safeParse({ before: [PRESOAK], after }).success,
  ).toBe(false);
});
