import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { flushPromises } from './fakes/clock';
import { createFakeServices, type FakeServices } from './fakes/services';
import { TEST_CONFIG } from './startRuntime';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';

/** Launches the whole app on fake services and waits for its first screen. */
export async function renderApp(services: FakeServices = createFakeServices()) {
  render(<App services={services} config={TEST_CONFIG} />);
  await advanceClock(services, 0);
  return services;
}

/** Kills the app and launches it again on the same phone. */
export async function relaunchApp(services: FakeServices, downtimeMs = 0) {
  await act(flushPromises);
  screen.unmount();
  services.clock.advanceSuspended(downtimeMs);
  await renderApp(services);
}

export async function advanceClock(services: FakeServices, durationMs: number) {
  await act(() => services.clock.advance(durationMs));
}

/** Presses the element with this accessible name and awaits the effects. */
export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(flushPromises);
}
