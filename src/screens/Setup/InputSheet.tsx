import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';

interface InputSheetProps {
  title: string;
  isValid?: boolean;
  /** Called for Done, before `onClose`. */
  onSubmit?: () => void;
  onClose: () => void;
}

/** A sheet of inputs that ends in a Done button. */
export function InputSheet({
  title,
  isValid = true,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<InputSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={!isValid}
          onPress={() => {
            onSubmit?.();
            onClose();
          }}
        />
      }
    >
      {children}
    </Sheet>
  );
}
