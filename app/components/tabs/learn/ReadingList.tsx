import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentStore } from '../../../stores/contentStore';
import { groupReadings } from '../../../utils/articles';
import { PageSectionList } from '../../common/layout/PageSectionList';
import type { RefreshProps } from '../../common/layout/useRefreshControl';
import { EmptyState } from '../../common/states/EmptyState';
import { ReadingCard } from './ReadingCard';

export function ReadingList(refreshProps: RefreshProps): ReactElement {
  const { t } = useTranslation('learn');
  const readings = useContentStore((state) => state.readings);
  const sections = useMemo(() => groupReadings(readings), [readings]);

  return (
    <PageSectionList
      sections={sections}
      renderItem={(reading, index) => <ReadingCard reading={reading} index={index} />}
      emptyState={
        <EmptyState
          icon="book"
          title={t('readings.emptyTitle')}
          message={t('readings.emptyMessage')}
        />
      }
      {...refreshProps}
    />
  );
}
