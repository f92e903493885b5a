import type { Fault } from '../../dev/fakeServer/faults';
import type { Phone } from './Phone';

/** Replaces the faults of the fake server that `phone` was launched with. */
export async function setFaults(phone: Phone, faults: Fault[]): Promise<void> {
  await phone.page.evaluate(
    value => window.previewServices.fakeServer?.setFaults(value),
    faults,
  );
}
