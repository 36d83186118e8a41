import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks before the back button or gesture closes a screen that has unsaved input. Returns the
 * function that disables the guard, for a screen that is about to close itself.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabled = useRef(false);

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const options = {
      title: t('unsaved.title'),
      cancelLabel: t('unsaved.stay'),
      confirmLabel: t('unsaved.leave'),
      destructive: true,
    };
    if (isDisabled.current || (await confirm(options))) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmLeaving(data.action));

  return () => {
    isDisabled.current = true;
  };
}
