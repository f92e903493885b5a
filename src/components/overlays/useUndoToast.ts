import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast, type ToastContent } from './toast';

/**
 * Returns a function that offers to undo a change to a form. The toast is
 * hidden when the form unmounts, because `undo` would then have no effect.
 */
export function useUndoToast() {
  const { t } = useTranslation();
  const shownContent = useRef<ToastContent>(null);
  useEffect(
    () => () => {
      if (shownContent.current) {
        hideToast(shownContent.current);
      }
    },
    [],
  );

  return function showUndoToast(message: string, undo: () => void): void {
    shownContent.current = {
      message,
      action: { label: t('common.undo'), onPress: undo },
    };
    showToast(shownContent.current);
  };
}
