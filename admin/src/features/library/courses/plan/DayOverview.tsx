import { Box, Stack, Typography } from '@mui/material';
import type { CourseWeek } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import { listAssignmentsForDay } from '@stillpond/contract/rules/coursePlan';
import { DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { range, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../../components/Badge';
import { Thumbnail } from '../../../../components/list/Thumbnail';
import { RADIUS } from '../../../../theme/radius';
import { formatDuration } from '../../../../utils/format';
import { getPracticeDetails } from './practices';

interface DayOverviewProps {
  week: CourseWeek;
  tracks: AdminTrack[];
}

/** Shows what the week's assignments add up to on each day. */
export function DayOverview({ week, tracks }: DayOverviewProps): ReactElement {
  return (
    <Box
      component="ol"
      aria-label="The week at a glance"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(78px, 1fr))',
        gap: 1,
        m: 0,
        p: 0,
      }}
    >
      {range(1, DAYS_PER_WEEK + 1).map((day) => (
        <DayCell key={day} day={day} week={week} tracks={tracks} />
      ))}
    </Box>
  );
}

function DayCell({ day, week, tracks }: DayOverviewProps & { day: number }): ReactElement {
  const practices = listAssignmentsForDay(week, day).map(({ practice }) =>
    getPracticeDetails(practice, tracks),
  );
  const [mainPractice, ...otherPractices] = practices;
  return (
    <Stack
      component="li"
      spacing={0.75}
      sx={{
        alignItems: 'center',
        px: 0.75,
        py: 1.25,
        border: 1,
        borderColor: 'divider',
        borderRadius: RADIUS.card,
        textAlign: 'center',
      }}
    >
      <Typography variant="caption" color="textSecondary">
        Day {day}
      </Typography>
      {mainPractice ? (
        <>
          <Thumbnail url={mainPractice.coverUrl} />
          <Typography variant="caption" sx={{ flex: 1, overflowWrap: 'anywhere' }}>
            {mainPractice.title}
            {otherPractices.length > 0 && (
              <Box component="span" sx={{ display: 'block', color: 'text.secondary' }}>
                and {otherPractices.length} more
              </Box>
            )}
          </Typography>
          <Badge>{formatDuration(sumBy(practices, ({ durationSec }) => durationSec))}</Badge>
        </>
      ) : (
        <Typography variant="caption" sx={{ my: 'auto' }}>
          A rest day
        </Typography>
      )}
    </Stack>
  );
}
