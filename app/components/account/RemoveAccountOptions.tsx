import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { removeAccountFromPhone } from '../../stores/membership';
import { showToast } from '../../utils/toast';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

/** The phone cannot tell a deleted account from an expired sign-in, so the person decides. */
export function RemoveAccountOptions(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'removal' });
  const confirm = useConfirm();
  const removal = useAsyncAction('removeAccountFromPhone', async (choice: 'keep' | 'erase') => {
    const isConfirmed = await confirm({
      title: t(`${choice}.title`),
      message: t(`${choice}.message`),
      confirmLabel: t(`${choice}.confirm`),
      destructive: choice === 'erase',
    });
    if (isConfirmed) {
      await removeAccountFromPhone(choice === 'keep');
      showToast(t(`${choice}.done`));
    }
  });

  return (
    <RowGroup title={t('heading')}>
      <ListRow icon="journal" label={t('keep.label')} onPress={() => removal.run('keep')} />
      <ListRow
        destructive
        icon="trash"
        label={t('erase.label')}
        onPress={() => removal.run('erase')}
      />
    </RowGroup>
  );
}
