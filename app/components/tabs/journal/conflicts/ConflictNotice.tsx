import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConflicts } from '../../../../hooks/useRecords';
import type { RecordStore } from '../../../../stores/records/createRecordStore';
import { Banner } from '../../../common/banner/Banner';

export function ConflictNotice<Content>({
  store,
}: {
  store: RecordStore<Content>;
}): ReactElement | null {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const conflicts = useConflicts(store);

  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="copy"
      message={t('conflicts.notice', { count: conflicts.length })}
      action={{
        label: t('conflicts.open'),
        onPress: () => navigation.navigate('JournalConflicts'),
      }}
    />
  );
}
