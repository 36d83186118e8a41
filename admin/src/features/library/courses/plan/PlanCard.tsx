import { Box, Card } from '@mui/material';
import type { Course } from '@stillpond/contract/records/course';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useSearchParams } from 'react-router';

import { QueryResult } from '../../../../components/QueryResult';
import { useTracks } from '../../tracks/useTracks';
import { UnplannedWeek } from './UnplannedWeek';
import { WeekEditor } from './WeekEditor';
import { WeekTabs } from './WeekTabs';

/** Edits the form's `plan`, one week at a time. The `week` search parameter picks the first. */
export function PlanCard(): ReactElement {
  const { value: plan, onChange } = useController<Course, 'plan'>({ name: 'plan' }).field;
  const { errors, submitCount } = useFormState<Course>();
  const weekCount = Math.max(useWatch<Course, 'weeks'>({ name: 'weeks' }), plan.length);
  const tracksQuery = useTracks();
  const [searchParams] = useSearchParams();
  const [requestedIndex, setRequestedIndex] = useState((Number(searchParams.get('week')) || 1) - 1);
  const index = clamp(requestedIndex, 0, weekCount - 1);
  const week = plan[index];
  const invalidIndexes = [...plan.keys()].filter((weekIndex) => errors.plan?.[weekIndex]);

  // A failed submit opens the first invalid week.
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    setRequestedIndex(invalidIndexes[0] ?? index);
  }

  return (
    <Card component="section">
      <WeekTabs
        weekCount={weekCount}
        plannedCount={plan.length}
        hasError={(weekIndex) => invalidIndexes.includes(weekIndex)}
        selectedIndex={index}
        onSelect={setRequestedIndex}
      />
      <Box role="tabpanel" aria-label={`Week ${index + 1}`} sx={{ p: 2.5 }}>
        {week ? (
          <QueryResult query={tracksQuery}>
            {(tracks) => (
              <WeekEditor
                key={index}
                index={index}
                week={week}
                tracks={tracks}
                onChange={(changedWeek) => onChange(plan.with(index, changedWeek))}
                onRemove={index === plan.length - 1 ? () => onChange(plan.slice(0, -1)) : undefined}
              />
            )}
          </QueryResult>
        ) : (
          <UnplannedWeek
            index={index}
            plan={plan}
            onAdd={(newWeek) => onChange([...plan, newWeek])}
            onSelect={setRequestedIndex}
          />
        )}
      </Box>
    </Card>
  );
}
