import type { RunStep } from './runPlan';
import { DEFAULT_SECONDS_PER_INVERSION } from './stepSchedule';

const FILL_INVERSION_COUNTS = [5, 10, 20];

/** Returns Ilford's water-saving wash as one step per fill of the tank. */
export function buildCountedWashSteps(): RunStep[] {
  return FILL_INVERSION_COUNTS.map((countedInversions, index) => ({
    name: `Wash ${index + 1}`,
    kind: 'wash',
    seconds: Math.ceil(countedInversions * DEFAULT_SECONDS_PER_INVERSION),
    agitation: null,
    countedInversions,
    disposal: 'discard',
  }));
}
