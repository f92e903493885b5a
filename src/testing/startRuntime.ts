import type { AppConfig } from '../config';
import { createAppRuntime } from '../redux/store';
import { createFakeServices, type FakeServices } from './fakes/services';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'http://127.0.0.1',
  appVersion: '1.0.0',
};

/** Starts the real store and its features without rendering anything. */
export async function startRuntime(
  services: FakeServices = createFakeServices(),
) {
  const runtime = createAppRuntime(services, TEST_CONFIG);
  await runtime.start();
  await services.clock.advance(0);
  return { ...runtime, services };
}
