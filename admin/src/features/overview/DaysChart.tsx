import { Box, ButtonBase, Stack } from '@mui/material';
import type { WeekSummary } from '@stillpond/contract/routes/admin/overview';
import { DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

const MAX_BAR_HEIGHT = 168;
const MIN_BAR_HEIGHT = 4;

const COLUMN_STYLES = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'end',
  gap: 0.5,
  borderRadius: 2,
  typography: 'caption',
  color: 'role.mutedText',
};

interface DaysChartProps {
  weeks: number;
  summaries: WeekSummary[];
  selectedWeek?: number;
  onSelect: (week: number) => void;
}

export function DaysChart({
  weeks,
  summaries,
  selectedWeek,
  onSelect,
}: DaysChartProps): ReactElement {
  return (
    <Stack direction="row" spacing={1.25} role="group" aria-label="Weeks" sx={{ minHeight: 186 }}>
      {range(1, weeks + 1).map((week) => {
        const summary = summaries.find((candidate) => candidate.week === week);
        return summary ? (
          <WeekColumn
            key={week}
            summary={summary}
            isSelected={week === selectedWeek}
            onClick={() => onSelect(week)}
          />
        ) : (
          <Box
            key={week}
            role="img"
            aria-label={`Week ${week}: nothing to show yet`}
            sx={COLUMN_STYLES}
          >
            <Bar days={0} color="role.hairline" />W{week}
          </Box>
        );
      })}
    </Stack>
  );
}

interface WeekColumnProps {
  summary: WeekSummary;
  isSelected: boolean;
  onClick: () => void;
}

function WeekColumn({ summary, isSelected, onClick }: WeekColumnProps): ReactElement {
  const { week, averageDaysPractised, shareCount } = summary;
  const days = averageDaysPractised.toFixed(1);
  return (
    <ButtonBase
      aria-label={`Week ${week}: ${days} days on average, from ${shareCount} people`}
      aria-pressed={isSelected}
      onClick={onClick}
      sx={[COLUMN_STYLES, isSelected && { color: 'role.text', fontWeight: 700 }]}
    >
      {days}
      <Bar days={averageDaysPractised} color={isSelected ? 'role.accent' : 'role.accentPale'} />W
      {week}
    </ButtonBase>
  );
}

function Bar({ days, color }: { days: number; color: string }): ReactElement {
  const height = Math.max(MIN_BAR_HEIGHT, (days / DAYS_PER_WEEK) * MAX_BAR_HEIGHT);
  return <Box component="span" sx={{ width: '100%', height, borderRadius: 2, bgcolor: color }} />;
}
