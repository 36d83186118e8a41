import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';

export function PracticeLinks(): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="add-circle"
        label={t('history.addManual')}
        onPress={() => navigation.navigate('SessionEditor')}
      />
      <ListRow
        icon="time"
        label={t('history.title')}
        onPress={() => navigation.navigate('PracticeHistory')}
      />
      <ListRow
        icon="arrow-down-circle"
        label={t('downloads.title')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </RowGroup>
  );
}
