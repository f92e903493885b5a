import { buildCountedWashSteps } from './countedWash';

test("each fill lasts as long as its inversions at Ilford's pace, in whole seconds", () => {
  expect(buildCountedWashSteps().map(step => step.seconds)).toEqual([
    13, 25, 50,
  ]);
});
