import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../common/rows/ListRow';
import { RowGroup } from '../../../common/rows/RowGroup';
import { SettingSwitchRow } from './SettingSwitchRow';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation('more', { keyPrefix: 'settings.privacy' });
  const navigation = useNavigation();

  return (
    <RowGroup title={t('title')}>
      <ListRow
        icon="lock-closed"
        label={t('journalData')}
        description={t('journalDataDescription')}
        onPress={() => navigation.navigate('JournalData')}
      />
      <SettingSwitchRow
        name="crashReports"
        icon="bandage"
        label={t('crashReports')}
        description={t('crashReportsDescription')}
      />
    </RowGroup>
  );
}
