import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunProgress } from '../../../hooks/journal/useRunProgress';
import { useContentStore } from '../../../stores/contentStore';
import type { RunKey } from '../../../types/journal';
import { getRunId, getRunLabel } from '../../../utils/journal/runs';
import { SelectChip } from '../../common/chips/SelectChip';
import { FilterBar } from '../../common/layout/FilterBar';
import { PageScroll } from '../../common/layout/PageScroll';
import { LoadGate } from '../../common/states/LoadGate';
import { ProgressReport } from './progress/ProgressReport';
import { ReviewList } from './reviews/ReviewList';

/** The reviews or the progress of one run, with a choice of run once there are several. */
export function RunView({ view }: { view: 'reviews' | 'progress' }): ReactElement {
  const { t } = useTranslation('journal');
  const courses = useContentStore((content) => content.courses);
  const [selectedRun, setSelectedRun] = useState<RunKey | null>(null);
  const { status, retry, runs, progress } = useRunProgress(selectedRun);

  return (
    <LoadGate status={status} onRetry={retry}>
      {runs.length > 1 && (
        <FilterBar>
          <SelectChip
            label={t('runs.label')}
            options={runs.map((run) => ({
              value: getRunId(run),
              label: getRunLabel(run, courses),
            }))}
            value={getRunId(progress.runKey)}
            onChange={(runId) =>
              setSelectedRun(runs.find((run) => getRunId(run) === runId) ?? null)
            }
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
