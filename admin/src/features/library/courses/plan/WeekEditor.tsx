import { FormHelperText, Stack, TextField, Typography } from '@mui/material';
import type { CourseWeek } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';

import { ConfirmButton } from '../../../../components/ConfirmButton';
import { ListEditor } from '../../../../components/form/ListEditor';
import { useErrorProps } from '../../../../components/form/useErrorProps';
import { AssignmentEditor } from './AssignmentEditor';
import { DayOverview } from './DayOverview';
import { PlanSection } from './PlanSection';
import { NEW_ASSIGNMENT } from './practices';
import { WeekPosts } from './WeekPosts';
import { WorksheetEditor } from './WorksheetEditor';

interface WeekEditorProps {
  index: number;
  week: CourseWeek;
  tracks: AdminTrack[];
  onChange: (week: CourseWeek) => void;
  onRemove?: () => void;
}

export function WeekEditor({
  index,
  week,
  tracks,
  onChange,
  onRemove,
}: WeekEditorProps): ReactElement {
  const getErrorProps = useErrorProps();
  const path = `plan.${index}`;
  const assignmentsError = getErrorProps(`${path}.assignments`).helperText;
  return (
    <Stack spacing={2.5}>
      <div>
        <Stack
          direction="row"
          sx={{ alignItems: 'center', justifyContent: 'space-between', minHeight: 44 }}
        >
          <Typography variant="h2">Week {index + 1}</Typography>
          {onRemove && (
            <ConfirmButton
              label="Remove this week"
              buttonProps={{ size: 'small', color: 'error' }}
              title={`Remove week ${index + 1}?`}
              confirmLabel="Remove it"
              cancelLabel="Keep it"
              isDestructive
              onConfirm={onRemove}
            >
              Its theme, practices and worksheet will leave the plan when you save.
            </ConfirmButton>
          )}
        </Stack>
        <TextField
          label="Theme"
          helperText="The title that people see on their Home screen all week."
          autoFocus={week.theme === ''}
          value={week.theme}
          onChange={(event) => onChange({ ...week, theme: event.target.value })}
          {...getErrorProps(`${path}.theme`)}
        />
      </div>
      <PlanSection
        title="Daily practice"
        description="The first one that falls on a day is that day’s main practice. Day 1 is the day of the class."
      >
        <ListEditor
          itemName="practice"
          items={week.assignments}
          newItem={NEW_ASSIGNMENT}
          onChange={(assignments) => onChange({ ...week, assignments })}
        >
          {(assignment, onAssignmentChange, assignmentIndex) => (
            <AssignmentEditor
              index={assignmentIndex}
              assignment={assignment}
              tracks={tracks}
              onChange={onAssignmentChange}
            />
          )}
        </ListEditor>
        {assignmentsError && <FormHelperText error>{assignmentsError}</FormHelperText>}
        <DayOverview week={week} tracks={tracks} />
      </PlanSection>
      <PlanSection
        title="Worksheet"
        description="People answer it in their own journal, which you never see."
      >
        <WorksheetEditor
          path={`${path}.worksheet`}
          worksheet={week.worksheet}
          onChange={(worksheet) => onChange({ ...week, worksheet })}
        />
      </PlanSection>
      <PlanSection
        title="Blog post"
        description="The week’s letter to your group, with its practice checklist."
      >
        <WeekPosts week={index + 1} />
      </PlanSection>
    </Stack>
  );
}
