import type { Preferences } from '../domain/preferences';
import { preferencesChanged } from '../redux/slices/preferencesSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns one preference and its setter, like `useState`. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[key]);
  return [
    value,
    nextValue => dispatch(preferencesChanged({ [key]: nextValue })),
  ];
}
