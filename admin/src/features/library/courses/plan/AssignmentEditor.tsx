import { Box, TextField } from '@mui/material';
import { type Assignment, assignmentSchema } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';

import { RADIUS } from '../../../../theme/radius';
import { PracticePicker } from './PracticePicker';
import { DAYS_LABELS } from './practices';

interface AssignmentEditorProps {
  index: number;
  assignment: Assignment;
  tracks: AdminTrack[];
  onChange: (assignment: Assignment) => void;
}

export function AssignmentEditor({
  index,
  assignment,
  tracks,
  onChange,
}: AssignmentEditorProps): ReactElement {
  return (
    <Box
      role="group"
      aria-label={`Practice ${index + 1}`}
      sx={{
        display: 'grid',
        gridTemplateColumns: { sm: '1fr 1fr', lg: '1fr 1fr 164px' },
        gap: 1.5,
        p: 1.5,
        borderRadius: RADIUS.card,
        bgcolor: 'role.page',
      }}
    >
      <PracticePicker
        label="Practice"
        tracks={tracks}
        value={assignment.practice}
        onChange={(practice) => onChange({ ...assignment, practice })}
      />
      <PracticePicker
        label="If time is short"
        tracks={tracks}
        value={assignment.shorter}
        onChange={(shorter) => onChange({ ...assignment, shorter })}
      />
      <TextField
        select
        label="When"
        value={assignment.days}
        onChange={(event) =>
          onChange({ ...assignment, days: assignmentSchema.shape.days.parse(event.target.value) })
        }
        slotProps={{ select: { native: true } }}
      >
        {Object.entries(DAYS_LABELS).map(([days, label]) => (
          <option key={days} value={days}>
            {label}
          </option>
        ))}
      </TextField>
    </Box>
  );
}
