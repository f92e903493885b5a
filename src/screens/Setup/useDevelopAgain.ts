import { useNavigation } from '@react-navigation/native';
import type { RunSettings } from '../../domain/setup/runSettings';
import { useAppDispatch } from '../../hooks/useAppStore';
import { restoreSetup } from '../../redux/setup/setupThunks';

/**
 * Returns a function that opens Timer setup with the settings of an earlier
 * run. A batch's extension follows the batch's current count.
 */
export function useDevelopAgain() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return function developAgain(combinationId: string, settings: RunSettings) {
    dispatch(restoreSetup(combinationId, settings));
    navigation.navigate('Tabs', { screen: 'Timer' }, { pop: true });
  };
}
