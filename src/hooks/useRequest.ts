import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../services/api/describeError';

/** Tracks a user's request: whether it is running, and why it last failed. */
export function useRequest<Args extends unknown[]>(
  request: (...args: Args) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendRequest(...args: Args): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await request(...args);
    } catch (error) {
      setErrorMessage(describeError(error, t));
    } finally {
      setIsBusy(false);
    }
  }

  return { sendRequest, isBusy, errorMessage };
}
