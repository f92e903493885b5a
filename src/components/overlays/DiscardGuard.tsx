import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './Dialog';

/**
 * Asks before Cancel, Back or the back gesture leaves a form with changes.
 * Render `discardDialog`, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.keepEditing')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return { discardDialog, allowLeaving };
}
