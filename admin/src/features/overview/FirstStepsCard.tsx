import CheckRounded from '@mui/icons-material/CheckRounded';
import { Avatar, Box, Button, Stack, Typography } from '@mui/material';
import { providerRoutes } from '@stillpond/contract/routes/provider';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { useRouteQuery } from '../../api/routeHooks';
import { SectionCard } from '../../components/SectionCard';
import { useStaffIdentity } from '../auth/useStaffIdentity';
import { useCourses } from '../library/courses/useCourses';

interface Step {
  title: string;
  description: string;
  path: string;
  actionLabel: string;
  state: 'available' | 'primary' | 'blocked' | 'done';
}

/** Shown until the first group exists. */
export function FirstStepsCard(): ReactElement {
  const steps = useFirstSteps();
  return (
    <SectionCard
      title="First steps"
      description="A few minutes, and you can invite your first group."
    >
      <Stack component="ol" spacing={2} sx={{ m: 0, p: 0 }}>
        {steps.map((step, index) => (
          <StepRow key={step.path} step={step} position={index + 1} />
        ))}
      </Stack>
    </SectionCard>
  );
}

function useFirstSteps(): Step[] {
  const isOwner = useStaffIdentity()?.role === 'owner';
  const hasCourse = Boolean(useCourses().data?.length);
  const { data: provider } = useRouteQuery(providerRoutes.getProvider, {});
  const hasDetails = Boolean(
    provider?.contactEmail ?? provider?.appStoreUrl ?? provider?.playStoreUrl,
  );

  const courseStep: Step = {
    title: 'Add a course',
    description: 'Import the starter library, or plan a course of your own.',
    path: '/courses/create',
    actionLabel: 'Plan my own',
    state: hasCourse ? 'done' : 'available',
  };
  const settingsStep: Step = {
    title: 'Say who you are',
    description: 'Your name, how to reach you, and where people get the app.',
    path: '/settings',
    actionLabel: 'Open settings',
    state: hasDetails ? 'done' : 'available',
  };
  const groupStep: Step = {
    title: 'Make your first group',
    description: 'One short form gives you its classes, its code and an invitation to print.',
    path: '/groups/create',
    actionLabel: 'New group',
    state: hasCourse ? 'primary' : 'blocked',
  };
  return isOwner ? [courseStep, settingsStep, groupStep] : [courseStep, groupStep];
}

function StepRow({ step, position }: { step: Step; position: number }): ReactElement {
  const isDone = step.state === 'done';
  return (
    <Stack
      component="li"
      direction="row"
      spacing={2}
      sx={{ flexWrap: 'wrap', alignItems: 'center' }}
    >
      <Avatar
        sx={{
          bgcolor: isDone ? 'role.softDone' : 'role.softAccent',
          color: isDone ? 'role.done' : 'role.accentText',
          typography: 'h2',
        }}
      >
        {isDone ? <CheckRounded titleAccess="Done" /> : position}
      </Avatar>
      <Box sx={{ flex: '1 1 200px' }}>
        <Typography variant="h3">{step.title}</Typography>
        <Typography variant="body2" color="textSecondary">
          {step.description}
        </Typography>
      </Box>
      {!isDone && (
        <Button
          component={Link}
          to={step.path}
          variant={step.state === 'primary' ? 'contained' : 'outlined'}
          disabled={step.state === 'blocked'}
          sx={{ minWidth: 144 }}
        >
          {step.actionLabel}
        </Button>
      )}
    </Stack>
  );
}
