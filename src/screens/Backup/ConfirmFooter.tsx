import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

interface ConfirmFooterProps {
  label: string;
  disabled: boolean;
  /** Rejects when the write fails. */
  onConfirm: () => Promise<void>;
}

/** The button that applies a preview, below the notice of a failed attempt. */
export function ConfirmFooter({
  label,
  disabled,
  onConfirm,
}: ConfirmFooterProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  return (
    <>
      {status === 'failed' && (
        <Banner tone="error" message={t('common.storage.saveFailed')} />
      )}
      <Button
        label={label}
        disabled={disabled}
        isBusy={status === 'saving'}
        onPress={() => {
          setStatus('saving');
          onConfirm().catch(() => setStatus('failed'));
        }}
      />
    </>
  );
}
