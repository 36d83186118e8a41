import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { Text } from '../../../components/common/text/Text';
import { ConflictCard } from '../../../components/tabs/journal/conflicts/ConflictCard';
import { KeepBothLink } from '../../../components/tabs/journal/conflicts/KeepBothLink';
import { useConflicts } from '../../../hooks/useRecords';
import { noteStore, surveyStore } from '../../../stores/recordStores';
import type { Conflict } from '../../../types/records';
import { formatDate } from '../../../utils/dateFormat';

function getConflictKey({ record, version }: Conflict<PersonalRecord>): string {
  return `${record.id}/${version.revision}`;
}

export function JournalConflictsScreen(): ReactElement {
  const { t } = useTranslation('journal');
  const noteConflicts = useConflicts(noteStore);
  const reviewConflicts = useConflicts(surveyStore);

  return (
    <Subpage title={t('conflicts.title')}>
      <PageScroll>
        {noteConflicts.length + reviewConflicts.length === 0 ? (
          <EmptyState
            icon="checkmark"
            title={t('conflicts.empty')}
            message={t('conflicts.emptyMessage')}
          />
        ) : (
          <Text color="textMuted">{t('conflicts.introduction')}</Text>
        )}
        {noteConflicts.map((conflict) => (
          <ConflictCard
            key={getConflictKey(conflict)}
            title={t('conflicts.note', { date: formatDate(conflict.version.date, 'withYear') })}
            store={noteStore}
            conflict={conflict}
          >
            {!conflict.record.deleted && <KeepBothLink conflict={conflict} />}
          </ConflictCard>
        ))}
        {reviewConflicts.map((conflict) => (
          <ConflictCard
            key={getConflictKey(conflict)}
            title={t('reviews.title', { week: conflict.version.week })}
            store={surveyStore}
            conflict={conflict}
          />
        ))}
      </PageScroll>
    </Subpage>
  );
}
