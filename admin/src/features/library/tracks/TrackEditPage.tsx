import MicRounded from '@mui/icons-material/MicRounded';
import { Button } from '@mui/material';
import { type AdminTrack, trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { Link, useParams } from 'react-router';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { AudioPlayer } from '../../../components/AudioPlayer';
import { EditPage } from '../../../components/form/EditPage';
import { FieldRow } from '../../../components/form/FieldRow';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SectionCard } from '../../../components/SectionCard';
import { CoursesInput } from '../courses/courseInputs';
import { useCourseNames } from '../courses/useCourses';
import { OptionalWeekInput } from '../WeekInput';
import { AssignedTrackWarning } from './AssignedTrackWarning';
import { CoverInput } from './CoverInput';
import { COVERS } from './covers';
import { KindInputs } from './KindInputs';
import { RecordingCard } from './RecordingCard';
import { ScriptInput } from './ScriptInput';

export function TrackEditPage(): ReactElement {
  const { id = '' } = useParams();
  const getCourseNames = useCourseNames();
  return (
    <EditPage<AdminTrack>
      getTitle={({ title }) => title}
      listLabel="Tracks"
      schema={trackRoutes.create.body}
      actions={
        <Button
          component={Link}
          to={`/tracks/${id}/record`}
          variant="outlined"
          startIcon={<MicRounded />}
        >
          Record in your own voice
        </Button>
      }
      conflictFields={{
        courseIds: { render: ({ courseIds }) => getCourseNames(courseIds) },
        cover: { render: ({ cover }) => COVERS[cover].label },
        audioKey: {
          render: ({ audioKey }) => <AudioPlayer label="Listen" source={getMediaUrl(audioKey)} />,
        },
      }}
      deleteMessage="It will leave the app. People who have practised with it keep those minutes in their history."
    >
      <RecordingCard />
      <SectionCard title="About the track">
        <TextInput source="title" label="Title" />
        <FieldRow>
          <KindInputs />
          <OptionalWeekInput helperText="Before this week, it is marked “Coming up”. A course’s plan overrules this." />
        </FieldRow>
        <CoursesInput />
        <CoverInput />
      </SectionCard>
      <SectionCard
        title="Script and transcript"
        description="People can read these words in the player, without the pauses and bells."
      >
        <ScriptInput />
      </SectionCard>
      <PublishingCard />
      <AssignedTrackWarning trackId={id} />
    </EditPage>
  );
}
