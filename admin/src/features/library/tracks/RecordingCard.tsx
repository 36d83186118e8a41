import { FormHelperText } from '@mui/material';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';
import type { Upload } from '@stillpond/contract/routes/admin/uploads';
import { type ReactElement, useState } from 'react';
import { useRecordContext } from 'react-admin';
import { useController, useFormContext } from 'react-hook-form';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { AudioPlayer } from '../../../components/AudioPlayer';
import { Badge } from '../../../components/Badge';
import { SectionCard } from '../../../components/SectionCard';
import { formatDuration } from '../../../utils/format';
import { UploadArea } from '../../uploads/UploadArea';
import { TranscriptCheckDialog } from './TranscriptCheckDialog';

/** Plays and replaces the form's `audioKey`. */
export function RecordingCard(): ReactElement {
  const track = useRecordContext<AdminTrack>();
  const { getValues } = useFormContext<AdminTrack>();
  const { field, fieldState } = useController<AdminTrack, 'audioKey'>({ name: 'audioKey' });
  const [replacement, setReplacement] = useState<Upload>();
  const [isCheckingTranscript, setIsCheckingTranscript] = useState(false);
  const length = formatDuration((replacement ?? track)?.durationSec ?? 0);

  function replaceRecording(upload: Upload): void {
    field.onChange(upload.key);
    setReplacement(upload);
    setIsCheckingTranscript(getValues('script').trim() !== '');
  }

  return (
    <SectionCard
      title={replacement ? 'New recording' : 'Recording'}
      description={replacement ? `${length} · It replaces the old one when you save.` : length}
      actions={
        !replacement && track?.syntheticVoice && <Badge tone="neutral">Synthetic voice</Badge>
      }
    >
      <AudioPlayer label="Listen to the recording" source={getMediaUrl(field.value)} />
      <FormHelperText error>{fieldState.error?.message}</FormHelperText>
      <UploadArea kind="audio" subject="a replacement" onUploaded={replaceRecording} />
      {isCheckingTranscript && (
        <TranscriptCheckDialog onClose={() => setIsCheckingTranscript(false)} />
      )}
    </SectionCard>
  );
}
