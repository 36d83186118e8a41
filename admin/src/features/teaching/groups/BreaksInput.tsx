import { Box, ButtonBase, FormControl, FormHelperText, FormLabel } from '@mui/material';
import type { Day } from '@stillpond/contract/fields';
import { LIMITS } from '@stillpond/contract/limits';
import { type GroupInput, groupRoutes } from '@stillpond/contract/routes/admin/groups';
import {
  type ClassSlot,
  listClassSlots,
  normalizeBreaks,
} from '@stillpond/contract/rules/classSchedule';
import type { CourseSchedule } from '@stillpond/contract/rules/courseWeek';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RADIUS } from '../../../theme/radius';
import { useCourses } from '../../library/courses/useCourses';
import { formatClassDay } from './describeGroup';

/** Previews the class dates of the enclosing group form, and edits `breaks`. */
export function BreaksInput(): ReactElement {
  const { field } = useController<GroupInput, 'breaks'>({ name: 'breaks' });
  const [courseId, startDateText] = useWatch<GroupInput, ['courseId', 'startDate']>({
    name: ['courseId', 'startDate'],
  });
  const weeks = useCourses().data?.find(({ id }) => id === courseId)?.weeks;
  const startDate = groupRoutes.create.body.shape.startDate.safeParse(startDateText).data;

  return (
    <FormControl component="fieldset" focused={false}>
      <FormLabel component="legend">Classes and breaks</FormLabel>
      {weeks && startDate ? (
        <SlotGrid schedule={{ startDate, weeks, breaks: field.value }} onChange={field.onChange} />
      ) : (
        <FormHelperText>
          Choose the first class, and the other dates will appear here.
        </FormHelperText>
      )}
    </FormControl>
  );
}

interface SlotGridProps {
  schedule: CourseSchedule;
  onChange: (breaks: Day[]) => void;
}

function SlotGrid({ schedule, onChange }: SlotGridProps): ReactElement {
  const breaks = normalizeBreaks(schedule);
  const canAddBreak = breaks.length < LIMITS.groupBreakCount;
  return (
    <>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, minmax(96px, 1fr))',
          gap: 1,
        }}
      >
        {listClassSlots(schedule).map((slot) => (
          <SlotButton
            key={slot.day}
            slot={slot}
            isDisabled={slot.week === 1 || (slot.week !== null && !canAddBreak)}
            onClick={() => onChange(xor(breaks, [slot.day]).sort())}
          />
        ))}
      </Box>
      <FormHelperText sx={{ mt: 1 }}>
        No class one week? Select its date to make it a break. The app pauses the course for that
        week.
      </FormHelperText>
    </>
  );
}

interface SlotButtonProps {
  slot: ClassSlot;
  isDisabled: boolean;
  onClick: () => void;
}

function SlotButton({ slot: { day, week }, isDisabled, onClick }: SlotButtonProps): ReactElement {
  const isBreak = week === null;
  return (
    <ButtonBase
      aria-pressed={isBreak}
      disabled={isDisabled}
      onClick={onClick}
      sx={{
        flexDirection: 'column',
        py: 1,
        border: '1px dashed',
        borderColor: isBreak ? 'role.fieldOutline' : 'transparent',
        borderRadius: RADIUS.control,
        bgcolor: isBreak ? 'transparent' : 'role.softAccent',
        typography: 'body2',
        '&:hover': { borderColor: 'role.accentText' },
      }}
    >
      <Box component="strong" sx={{ color: isBreak ? 'role.mutedText' : 'role.accentText' }}>
        {isBreak ? 'Break' : `Class ${week}`}
      </Box>
      <span>{formatClassDay(day)}</span>
    </ButtonBase>
  );
}
