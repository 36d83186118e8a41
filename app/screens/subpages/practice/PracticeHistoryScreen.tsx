import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/buttons/Button';
import { PageSectionList } from '../../../components/common/layout/PageSectionList';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { LoadGate } from '../../../components/common/states/LoadGate';
import { SessionRow } from '../../../components/tabs/practice/SessionRow';
import { usePracticeHistory } from '../../../hooks/practice/usePracticeHistory';
import type { RootScreenProps } from '../../../types/navigation/root';
import { formatDate } from '../../../utils/dateFormat';
import { groupIntoSections } from '../../../utils/sections';

export function PracticeHistoryScreen({
  navigation,
}: RootScreenProps<'PracticeHistory'>): ReactElement {
  const { t } = useTranslation('practice');
  const { sessions, status, retry } = usePracticeHistory();
  const months = useMemo(
    () => groupIntoSections(sessions, ({ date }) => formatDate(date, 'month')),
    [sessions],
  );

  const addButton = (
    <Button
      variant="soft"
      icon="add"
      label={t('history.addManual')}
      onPress={() => navigation.navigate('SessionEditor')}
    />
  );

  return (
    <Subpage title={t('history.title')} footer={addButton}>
      <LoadGate status={status} onRetry={retry}>
        <PageSectionList
          sections={months}
          renderItem={(session) => (
            <RowGroup>
              <SessionRow session={session} />
            </RowGroup>
          )}
          emptyState={
            <EmptyState
              icon="time"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          }
        />
      </LoadGate>
    </Subpage>
  );
}
