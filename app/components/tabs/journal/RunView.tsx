import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunProgress } from '../../../hooks/journal/useRunProgress';
import { getRunId } from '../../../utils/journal/runs';
import { SelectChip } from '../../common/chips/SelectChip';
import { FilterBar } from '../../common/layout/FilterBar';
import { PageScroll } from '../../common/layout/PageScroll';
import { LoadGate } from '../../common/states/LoadGate';
import { ProgressReport } from './progress/ProgressReport';
import { ReviewList } from './reviews/ReviewList';

/** The reviews or the progress of one run, with a choice of run once there are several. */
export function RunView({ view }: { view: 'reviews' | 'progress' }): ReactElement {
  const { t } = useTranslation('journal');
  const [selectedRunId, setSelectedRunId] = useState<string | null>(null);
  const { status, retry, runChoices, progress } = useRunProgress(selectedRunId);

  return (
    <LoadGate status={status} onRetry={retry}>
      {runChoices.length > 1 && (
        <FilterBar>
          <SelectChip
            label={t('runs.label')}
            options={runChoices}
            value={getRunId(progress.runKey)}
            onChange={setSelectedRunId}
          />
        </FilterBar>
      )}
      <PageScroll key={view}>
        {view === 'reviews' ? (
          <ReviewList weeks={progress.weeks} />
        ) : (
          <ProgressReport progress={progress} />
        )}
      </PageScroll>
    </LoadGate>
  );
}
