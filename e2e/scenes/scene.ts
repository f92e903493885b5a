import type { Phone } from '../support/Phone';

/** One state of one screen, for the screenshots and the accessibility checks. */
export interface Scene {
  name: string;
  /** Launches the app and waits until the state is shown, in any language. */
  open(phone: Phone): Promise<void>;
}
