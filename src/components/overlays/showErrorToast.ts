import type { TFunction } from 'i18next';
import { describeError } from '../../services/api/describeError';
import { showToast } from './toast';

/** Shows why a thunk was rejected. `onRetry` adds a button. */
export function showErrorToast(
  error: unknown,
  t: TFunction,
  onRetry?: () => void,
): void {
  showToast({
    isError: true,
    message: describeError(error, t),
    action: onRetry && { label: t('common.retry'), onPress: onRetry },
  });
}
