import { Box, Stack, Typography } from '@mui/material';
import type { Obstacle } from '@stillpond/contract/records/personal';
import type { WeekSummary } from '@stillpond/contract/routes/admin/overview';
import type { ReactElement } from 'react';

import { Companion } from '../../components/Companion';
import { SectionCard } from '../../components/SectionCard';
import { RADIUS } from '../../theme/radius';

const BAR_COUNT = 4;

const OBSTACLE_LABELS: Record<Obstacle, string> = {
  time: 'Finding time',
  sleepiness: 'Sleepiness',
  restlessness: 'Restlessness',
  discomfort: 'Pain or discomfort',
  emotions: 'Strong feelings',
  forgetting: 'Forgetting',
  doubt: 'Doubt',
  interruptions: 'Interruptions',
};

export function ObstaclesCard({ summary }: { summary: WeekSummary }): ReactElement {
  const { week, shareCount, averageEase, obstacles } = summary;
  const otherObstacles = obstacles
    .slice(BAR_COUNT)
    .map(({ obstacle, count }) => `${OBSTACLE_LABELS[obstacle].toLowerCase()} (${count})`);
  return (
    <SectionCard
      title={`What got in the way in week ${week}`}
      description={`From ${shareCount} people. Ease of practice: ${averageEase.toFixed(1)} out of 5.`}
    >
      {obstacles.length === 0 && <Typography>Nobody named anything this week.</Typography>}
      <Stack component="ul" spacing={1.5} sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {obstacles.slice(0, BAR_COUNT).map(({ obstacle, count }) => (
          <ObstacleBar
            key={obstacle}
            label={OBSTACLE_LABELS[obstacle]}
            count={count}
            total={shareCount}
          />
        ))}
      </Stack>
      {otherObstacles.length > 0 && (
        <Typography variant="caption" color="textSecondary" sx={{ mt: 0.5 }}>
          Also {otherObstacles.join(', ')}
        </Typography>
      )}
    </SectionCard>
  );
}

export function NoSharesCard(): ReactElement {
  return (
    <SectionCard title="What gets in the way">
      <Stack spacing={1} sx={{ alignItems: 'center' }}>
        <Companion size={88} />
        <Typography color="textSecondary" align="center" sx={{ maxWidth: 360 }}>
          People can choose to share their weekly review, without their name or their words. You
          could mention it in class.
        </Typography>
      </Stack>
    </SectionCard>
  );
}

interface ObstacleBarProps {
  label: string;
  count: number;
  total: number;
}

function ObstacleBar({ label, count, total }: ObstacleBarProps): ReactElement {
  const width = `${(count / total) * 100}%`;
  return (
    <li>
      <Stack direction="row" sx={{ justifyContent: 'space-between', mb: 0.5 }}>
        <Typography variant="body2">{label}</Typography>
        <Typography variant="caption" color="textSecondary">
          {count} of {total}
        </Typography>
      </Stack>
      <Box sx={{ width, height: 8, borderRadius: RADIUS.pill, bgcolor: 'role.accent' }} />
    </li>
  );
}
