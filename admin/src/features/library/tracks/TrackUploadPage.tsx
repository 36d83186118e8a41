import { Box } from '@mui/material';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import { trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import type { Upload } from '@stillpond/contract/routes/admin/uploads';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { AudioPlayer } from '../../../components/AudioPlayer';
import { FieldRow } from '../../../components/form/FieldRow';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SectionCard } from '../../../components/SectionCard';
import { formatDuration } from '../../../utils/format';
import { BatchUploadPage } from '../../uploads/BatchUploadPage';
import { CoursesInput } from '../courses/courseInputs';
import { KindInputs } from './KindInputs';
import { suggestCover } from './suggestCover';

const itemSchema = trackRoutes.create.body
  .pick({ audioKey: true, title: true, kind: true, topic: true })
  .transform((track) => ({ ...track, cover: suggestCover(track) }));
const sharedSchema = trackRoutes.create.body.pick({ courseIds: true, publishedAt: true });

export function TrackUploadPage(): ReactElement {
  return (
    <BatchUploadPage
      kind="audio"
      itemName="recording"
      subtitle="Each one becomes a track. Its title and length come from the file."
      listLabel="Tracks"
      itemSchema={itemSchema}
      sharedSchema={sharedSchema}
      sharedDefaults={{ courseIds: [], publishedAt: PUBLISH_NOW }}
      createItem={({ key, title }) => ({ audioKey: key, title, kind: 'meditation' })}
      renderItem={renderRecording}
    >
      <SectionCard title="Who can listen">
        <CoursesInput helperText="To make a track a day’s practice, choose it in the course’s weekly plan afterwards." />
      </SectionCard>
      <PublishingCard />
    </BatchUploadPage>
  );
}

function renderRecording({ key, title, durationSec }: Upload, path: string): ReactElement {
  return (
    <>
      <FieldRow>
        <TextInput
          source={`${path}.title`}
          label="Title"
          helperText={`${formatDuration(durationSec ?? 0)} long`}
        />
        <KindInputs pathPrefix={`${path}.`} />
      </FieldRow>
      <Box sx={{ my: 1 }}>
        <AudioPlayer label={`Listen to ${title}`} source={getMediaUrl(key)} />
      </Box>
    </>
  );
}
