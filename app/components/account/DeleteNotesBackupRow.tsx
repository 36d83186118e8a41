import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteNotesBackup } from '../../stores/membership';
import { showToast } from '../../utils/toast';
import { ListRow } from '../common/rows/ListRow';

export function DeleteNotesBackupRow(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  const deletion = useAsyncAction('deleteNotesBackup', async () => {
    const isConfirmed = await confirm({
      title: t('deleteBackup.title'),
      message: t('deleteBackup.message'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteNotesBackup();
      showToast(t('deleteBackup.done'));
    }
  });

  return (
    <ListRow
      destructive
      icon="cloud-offline"
      label={t('deleteBackup.label')}
      trailingIcon={null}
      onPress={deletion.run}
    />
  );
}
