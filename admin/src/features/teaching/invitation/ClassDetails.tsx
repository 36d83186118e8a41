import { Box } from '@mui/material';
import type { Day } from '@stillpond/contract/fields';
import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { normalizeBreaks } from '@stillpond/contract/rules/classSchedule';
import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import dayjs from 'dayjs';
import { Fragment, type ReactElement } from 'react';

import { describeClassTime, formatClassLength, getTimeZoneCity } from '../groups/describeGroup';

export function ClassDetails({ group }: { group: AdminGroup }): ReactElement {
  // Only people who join online may be in another time zone.
  const timeZoneNote = group.url ? ` (${getTimeZoneCity(group.timeZone)} time)` : '';
  const details = {
    'First class': dayjs(group.startDate).format('dddd D MMMM YYYY'),
    When: `${describeClassTime(group)}${timeZoneNote}, for ${formatClassLength(group.classMinutes)}`,
    Dates: formatDays(listWeekStartDates(group)),
    'No class': formatDays(normalizeBreaks(group)),
    Where: group.location,
    Online: group.url,
  };
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'max-content 1fr',
        gap: '8px 24px',
        m: 0,
        dt: { fontWeight: 700 },
        dd: { m: 0 },
      }}
    >
      {Object.entries(details)
        .filter(([, detail]) => detail)
        .map(([term, detail]) => (
          <Fragment key={term}>
            <dt>{term}</dt>
            <dd>{detail}</dd>
          </Fragment>
        ))}
    </Box>
  );
}

function formatDays(days: Day[]): string {
  return days.map((day) => dayjs(day).format('D\u00A0MMM')).join(', ');
}
