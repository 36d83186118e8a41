import MicRounded from '@mui/icons-material/MicRounded';
import { Button } from '@mui/material';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Link } from 'react-router';

import { createChoices } from '../../../components/choices';
import { ListPage } from '../../../components/list/ListPage';
import { RecordLink } from '../../../components/list/RecordLink';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { StatusFilter } from '../../../components/list/StatusFilter';
import { formatDuration } from '../../../utils/format';
import { CourseFilter } from '../courses/courseInputs';
import { useCourseNames } from '../courses/useCourses';
import { LibraryTable, RECENTLY_CHANGED_FIRST } from '../LibraryTable';
import { COVERS } from './covers';
import { KIND_LABELS } from './KindInputs';

const Column = DataTable.Col<AdminTrack>;

export function TrackListPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <ListPage
      title="Tracks"
      subtitle="Guided meditations and short talks"
      actions={
        <Button component={Link} to="/tracks/record" variant="outlined" startIcon={<MicRounded />}>
          Record a new track
        </Button>
      }
      createLabel="Upload recordings"
      sort={RECENTLY_CHANGED_FIRST}
      filters={
        <>
          <SearchFilter label="Search tracks" />
          <SelectFilter
            source="kind"
            label="Kind"
            emptyLabel="Any kind"
            choices={createChoices(KIND_LABELS)}
          />
          <CourseFilter />
          <StatusFilter />
        </>
      }
      empty={{
        title: 'No tracks yet',
        message: 'Upload recordings that you already have, or record one here, line by line.',
      }}
    >
      <LibraryTable>
        <Column
          source="title"
          label="Title"
          render={({ id, title, cover, courseIds, syntheticVoice }) => (
            <RecordLink
              to={`/tracks/${id}`}
              imageUrl={COVERS[cover].url}
              detail={getCourseNames(courseIds) + (syntheticVoice ? ' · Synthetic voice' : '')}
            >
              {title}
            </RecordLink>
          )}
        />
        <Column source="kind" label="Kind" render={({ kind }) => KIND_LABELS[kind]} />
        <Column
          source="durationSec"
          label="Length"
          render={({ durationSec }) => formatDuration(durationSec)}
        />
      </LibraryTable>
    </ListPage>
  );
}
