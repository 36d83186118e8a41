import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useRecords';
import { noteStore } from '../../stores/recordStores';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

/** Shows none of the plan's text, because the help screen is outside the journal's lock. */
export function ActionPlanLink(): ReactElement | null {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const { records: notes } = useRecords(noteStore);
  const [newestPlan] = notes
    .filter(({ worksheet }) => worksheet?.kind === 'actionPlan')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  if (!newestPlan) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="journal"
        label={t('actionPlan')}
        description={t('actionPlanDescription')}
        onPress={() => navigation.navigate('NoteEditor', { noteId: newestPlan.id })}
      />
    </RowGroup>
  );
}
