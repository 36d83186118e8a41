import { Alert } from '@mui/material';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import { type ReactElement, useMemo, useState } from 'react';

import { uploadFile } from '../../api/uploads';
import { AudioPlayer } from '../../components/AudioPlayer';
import { useFinishEditing } from '../../components/form/useFinishEditing';
import { SectionCard } from '../../components/SectionCard';
import { formatDuration } from '../../utils/format';
import { UploadProgress } from '../uploads/UploadProgress';
import { assembleTrack, getTrackDurationSec, MAX_TRACK_HOURS } from './audio/assembleTrack';
import { archiveDraft } from './draftStorage';
import { NewTrackForm, ReplaceAudioForm, type SaveTrack } from './saveForms';
import type { RecorderStep } from './steps';

interface FinishFormProps {
  track: AdminTrack | undefined;
  draftId: string;
  script: string;
  steps: RecorderStep[];
}

/** Plays the assembled recording, and saves it to `track` or as a new track. */
export function FinishForm(props: FinishFormProps): ReactElement {
  if (getTrackDurationSec(props.steps) <= MAX_TRACK_HOURS * 3600) {
    return <AssembledTrackForm {...props} />;
  }
  return (
    <Alert severity="error">
      With its pauses, this track is over {MAX_TRACK_HOURS} hours long. Please shorten them.
    </Alert>
  );
}

function AssembledTrackForm({ track, draftId, script, steps }: FinishFormProps): ReactElement {
  const finishEditing = useFinishEditing();
  const audio = useMemo(() => assembleTrack(steps), [steps]);
  const [progress, setProgress] = useState<number>();

  async function uploadAndSave(saveTrack: SaveTrack): Promise<void> {
    try {
      setProgress(0);
      const { key } = await uploadFile('audio', new File([audio], 'recording.wav'), {
        onProgress: setProgress,
      });
      const { id } = await saveTrack({ audioKey: key, script });
      await archiveDraft(draftId, id);
      finishEditing('Your recording is saved.', `/tracks/${id}`);
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <SectionCard
      title="Every line is recorded"
      description={`${formatDuration(getTrackDurationSec(steps))}, with its silences and bells. Have a listen before you save.`}
    >
      <AudioPlayer label="Listen to the whole track" source={audio} />
      {track ? (
        <ReplaceAudioForm track={track} onSubmit={uploadAndSave} />
      ) : (
        <NewTrackForm onSubmit={uploadAndSave} />
      )}
      {progress !== undefined && <UploadProgress name="your recording" progress={progress} />}
    </SectionCard>
  );
}
