import type { TFunction } from 'i18next';
import { showToast } from '../../components/overlays/toast';
import { describeError } from '../../services/api/describeError';

/** Shows why a thunk was rejected. */
export function showErrorToast(error: unknown, t: TFunction): void {
  showToast({ message: describeError(error, t), isError: true });
}
