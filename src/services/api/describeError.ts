import type { TFunction } from 'i18next';
import { ApiError } from './apiError';
import type { ApiSchemas } from './types';

const MS_PER_MINUTE = 60_000;

export function describeErrorCode(
  code: ApiSchemas['ErrorCode'],
  t: TFunction,
): string {
  // A later server may send a code that this release has no text for.
  return t([`account.errors.${code}`, 'account.errors.invalid_request']);
}

/**
 * Returns the message for a rejected thunk. A thunk fails either in a request
 * or in storage, so any error but an `ApiError` is a failed write.
 */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('common.storage.saveFailed');
  }
  if (error.code === 'rate_limited' && error.retryAfterMs !== undefined) {
    return t('account.errors.retryAfter', {
      count: Math.ceil(error.retryAfterMs / MS_PER_MINUTE),
    });
  }
  switch (error.kind) {
    case 'offline':
    case 'timeout':
      return t(`account.errors.${error.kind}`);
    case 'cancelled':
      return t('account.errors.unauthorized');
    default:
      return describeErrorCode(error.code ?? 'unavailable', t);
  }
}
