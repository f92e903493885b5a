import type { RunStep } from './runPlan';

const FILL_INVERSION_COUNTS = [5, 10, 20];
const SECONDS_PER_INVERSION = 2;

/** Returns Ilford's water-saving wash as one step per fill of the tank. */
export function buildCountedWashSteps(): RunStep[] {
  return FILL_INVERSION_COUNTS.map((countedInversions, index) => ({
    name: `Wash ${index + 1}`,
    kind: 'wash',
    seconds: countedInversions * SECONDS_PER_INVERSION,
    agitation: null,
    countedInversions,
    disposal: 'discard',
  }));
}
