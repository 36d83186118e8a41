import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { setLockEnabled, useLockStore } from '../../../../stores/journal/lockStore';
import { showErrorToast } from '../../../../utils/toast';
import { RowGroup } from '../../../common/rows/RowGroup';
import { SwitchRow } from '../../../common/rows/SwitchRow';
import { Text } from '../../../common/text/Text';

export function LockSettings(): ReactElement {
  const { t } = useTranslation('journal');
  const isEnabled = useLockStore((lock) => lock.isEnabled);

  const change = useAsyncAction('setLockEnabled', async (shouldEnable: boolean) => {
    const result = await setLockEnabled(shouldEnable);
    if (shouldEnable && result === 'noPasscode') {
      showErrorToast(t('lock.noPasscode'));
    }
  });

  return (
    <>
      <RowGroup title={t('lock.heading')}>
        <SwitchRow
          icon="lock-closed"
          label={t('lock.label')}
          description={t('lock.description')}
          checked={isEnabled}
          onChange={change.run}
        />
      </RowGroup>
      <Text variant="small" color="textMuted">
        {t('lock.previewHint')}
      </Text>
    </>
  );
}
