import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Combination } from '../../domain/combination';

/** Opens another record above this one; `navigate` would replace it. */
export function usePushDetail(): (combination: Combination) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) =>
      navigation.dispatch(StackActions.push('Detail', { combinationId: id })),
    [navigation],
  );
}
