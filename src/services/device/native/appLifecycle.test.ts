import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from './appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

function recordChanges(states: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  appLifecycle.subscribe(isActive => changes.push(isActive));
  for (const state of states) {
    AppState.currentState = state;
    addEventListener.mock.lastCall?.[1](state);
  }
  return changes;
}

test('locking and unlocking an iPhone is reported once each', () => {
  expect(
    recordChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test('opening Control Centre leaves the app active', () => {
  expect(recordChanges(['inactive'])).toEqual([]);
  expect(appLifecycle.isActive()).toBe(true);
});

test('unsubscribing removes the subscription', () => {
  appLifecycle.subscribe(jest.fn())();

  expect(
    addEventListener.mock.results.at(-1)?.value.remove,
  ).toHaveBeenCalledWith();
});
