import { useTranslation } from 'react-i18next';

import { draftStore } from '../stores/community/draftStore';
import { type BackupCheck, checkBackup, signOut } from '../stores/membership';
import { showToast } from '../utils/toast';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useConfirm } from './useConfirm';

/** Backs up first, and asks before signing out, with a warning if anything is left. */
export function useSignOut(): AsyncAction {
  const { t } = useTranslation('account');
  const confirm = useConfirm();

  function describeBackup(backup: BackupCheck): { title: string; message: string } {
    if (backup.localOnlyCount > 0) {
      const message = t('signOut.localOnly', { count: backup.localOnlyCount });
      return { title: t('signOut.warningTitle'), message };
    }
    const message = t(backup.isConfirmed ? 'signOut.backedUp' : 'signOut.unconfirmed');
    return { title: t('signOut.title'), message };
  }

  return useAsyncAction('signOut', async () => {
    const backup = await checkBackup();
    const { title, message } = describeBackup(backup);
    const hasUnsentPosts = Object.values(draftStore.getState().values).some(Boolean);
    const isConfirmed = await confirm({
      title,
      message: hasUnsentPosts ? `${message} ${t('signOut.unsentPosts')}` : message,
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) {
      await signOut(backup);
      showToast(t('signOut.done'));
    }
  });
}
