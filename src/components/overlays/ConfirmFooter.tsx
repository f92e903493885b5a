import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../hooks/useEnvironment';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import { showErrorToast } from './showErrorToast';

interface ConfirmFooterProps {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Closes the sheet, or rejects when the write fails. */
  onConfirm: () => Promise<void>;
}

/** The button that stores a sheet's changes, below the notice of a failure. */
export function ConfirmFooter({
  onConfirm,
  ...buttonProps
}: ConfirmFooterProps) {
  const { t } = useTranslation();
  const { clock } = useEnvironment().services;
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const isMountedRef = useRef(true);
  useEffect(
    () => () => {
      isMountedRef.current = false;
    },
    [],
  );

  function reportFailure(error: unknown): void {
    if (isMountedRef.current) {
      setStatus('failed');
    } else {
      showErrorToast(error, t);
    }
  }

  async function confirmChanges(): Promise<void> {
    setStatus('saving');
    // A large write blocks the JavaScript thread, so the spinner renders first.
    await yieldToEventLoop(clock);
    await onConfirm().catch(reportFailure);
  }

  return (
    <>
      {status === 'failed' && (
        <Banner tone="error" message={t('common.storage.saveFailed')} />
      )}
      <Button
        {...buttonProps}
        isBusy={status === 'saving'}
        onPress={confirmChanges}
      />
    </>
  );
}
