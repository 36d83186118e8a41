import { Button, Stack, Typography } from '@mui/material';
import type { CourseWeek } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';

import { NEW_ASSIGNMENT } from './practices';

interface UnplannedWeekProps {
  index: number;
  plan: CourseWeek[];
  onAdd: (week: CourseWeek) => void;
  onSelect: (index: number) => void;
}

/** A plan has no gaps, so only the week after the last planned one can be added. */
export function UnplannedWeek({ index, plan, onAdd, onSelect }: UnplannedWeekProps): ReactElement {
  const isNext = index === plan.length;
  const previousWeek = plan[index - 1];
  return (
    <Stack spacing={1} sx={{ alignItems: 'center', py: 4, textAlign: 'center' }}>
      <Typography variant="h2">Week {index + 1} is not planned yet</Typography>
      <Typography color="textSecondary">
        {isNext
          ? 'Give it a theme, and choose what people practise each day.'
          : 'Weeks are planned in order, one stone after another.'}
      </Typography>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{ flexWrap: 'wrap', justifyContent: 'center', mt: 1 }}
      >
        {previousWeek && (
          <Button variant="outlined" onClick={() => onAdd({ ...previousWeek, theme: '' })}>
            Start from week {index}
          </Button>
        )}
        {isNext ? (
          <Button
            variant="contained"
            onClick={() => onAdd({ theme: '', assignments: [NEW_ASSIGNMENT], worksheet: null })}
          >
            Plan week {index + 1}
          </Button>
        ) : (
          <Button variant="outlined" onClick={() => onSelect(plan.length)}>
            Go to week {plan.length + 1}
          </Button>
        )}
      </Stack>
    </Stack>
  );
}
