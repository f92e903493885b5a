import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Combination } from '../domain/combination';

/** Returns a stable callback, so that memoized rows do not render again. */
export function useOpenDetail(): (combination: Combination) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate('Detail', { combinationId: id }),
    [navigation],
  );
}
