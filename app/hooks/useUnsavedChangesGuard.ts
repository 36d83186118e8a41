import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before the back button or gesture closes a screen that has unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: t('unsaved.title'),
      cancelLabel: t('unsaved.stay'),
      confirmLabel: t('unsaved.leave'),
      destructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
