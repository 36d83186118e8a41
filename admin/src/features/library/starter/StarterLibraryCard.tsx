import { Alert, Button, LinearProgress, Stack, Typography } from '@mui/material';
import { starterLibraryRoutes } from '@stillpond/contract/routes/admin/starterLibrary';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useNotify } from 'react-admin';

import { queryClient } from '../../../api/queryClient';
import { useRouteQuery } from '../../../api/routeHooks';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { Thumbnail } from '../../../components/list/Thumbnail';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { useCourses } from '../courses/useCourses';
import { COVERS } from '../tracks/covers';
import { importStarterLibrary } from './importStarterLibrary';

const SHOWN_COVERS = [
  COVERS.bodyScan,
  COVERS.movement,
  COVERS.breath,
  COVERS.kindness,
  COVERS.night,
];

/** Offers the starter library for as long as there is no course. */
export function StarterLibraryCard(): ReactElement | null {
  const hasNoCourse = useCourses().data?.length === 0;
  const manifest = useRouteQuery(starterLibraryRoutes.get, {}, { enabled: hasNoCourse });
  if (!hasNoCourse) {
    return null;
  }

  return (
    <SectionCard title="Begin with the starter library">
      <Stack spacing={2}>
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
          {SHOWN_COVERS.map(({ label, url }) => (
            <Thumbnail key={label} url={url} size={72} />
          ))}
        </Stack>
        <Typography sx={{ maxWidth: 720 }}>
          Three complete courses, with meditations, talks, readings, weekly posts and wisdom for
          each day. You can change any of it, and record every track again in your own voice.
        </Typography>
        <QueryResult query={manifest}>
          {({ notice }) => (
            <>
              {notice && (
                <Alert severity="info" role="note">
                  {notice}
                </Alert>
              )}
              <ImportControls />
            </>
          )}
        </QueryResult>
      </Stack>
    </SectionCard>
  );
}

function ImportControls(): ReactElement {
  const notify = useNotify();
  const [progress, setProgress] = useState(0);
  const {
    mutate: startImport,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => importStarterLibrary(setProgress),
    onSuccess: async (createdCount) => {
      await queryClient.invalidateQueries();
      notify(
        createdCount > 0
          ? 'The starter library is ready.'
          : 'Nothing was added: all of it has been imported before.',
      );
    },
  });

  return (
    <>
      <ErrorAlert error={error} />
      <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
        <Button variant="contained" loading={isPending} onClick={() => startImport()}>
          Import the starter library
        </Button>
        {isPending && (
          <LinearProgress
            aria-label="Importing"
            variant="determinate"
            value={progress * 100}
            sx={{ flex: 1 }}
          />
        )}
      </Stack>
    </>
  );
}
