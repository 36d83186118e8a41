import CloudUploadRounded from '@mui/icons-material/CloudUploadRounded';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { Upload, UploadKind } from '@stillpond/contract/routes/admin/uploads';
import type { ReactElement } from 'react';
import { useDropzone } from 'react-dropzone';

import { RADIUS } from '../../theme/radius';
import { UploadTaskRow } from './UploadTaskRow';
import { useUploadQueue } from './useUploadQueue';

const FORMAT_HINTS: Record<UploadKind, string> = {
  audio: 'MP3, voice memos (M4A) or WAV, up to 500 MB.',
  image: 'JPEG, PNG or WebP, up to 25 MB. We remove any location details.',
  handout: 'PDF, up to 25 MB.',
};

interface UploadAreaProps {
  kind: UploadKind;
  /** Completes "Drop … here" and "Choose …", such as "a photo". */
  subject: string;
  allowsSeveral?: boolean;
  onUploaded: (upload: Upload) => void;
}

/** A drop zone with the progress and errors of its uploads. */
export function UploadArea({
  kind,
  subject,
  allowsSeveral = false,
  onUploaded,
}: UploadAreaProps): ReactElement {
  const { tasks, addFiles, removeTask } = useUploadQueue(kind, onUploaded);

  function replaceFile(files: File[]): void {
    tasks.forEach(removeTask);
    addFiles(files.slice(0, 1));
  }

  // There is no `accept` filter, because the server judges a file by its contents.
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDrop: allowsSeveral ? addFiles : replaceFile,
    noClick: true,
    noKeyboard: true,
  });

  return (
    <Stack spacing={1.5}>
      <Stack
        {...getRootProps()}
        direction="row"
        spacing={2}
        sx={{
          flexWrap: 'wrap',
          alignItems: 'center',
          px: 2.5,
          py: allowsSeveral ? 4 : 1.5,
          border: '1.5px dashed',
          borderColor: isDragActive ? 'role.accentText' : 'role.fieldOutline',
          borderRadius: RADIUS.card,
          bgcolor: isDragActive ? 'role.softAccent' : 'role.page',
        }}
      >
        <input {...getInputProps({ multiple: allowsSeveral, style: { display: 'none' } })} />
        <CloudUploadRounded color="primary" fontSize={allowsSeveral ? 'large' : 'medium'} />
        <Box sx={{ flex: '1 1 180px' }}>
          <Typography sx={{ fontWeight: 600 }}>Drop {subject} here</Typography>
          <Typography variant="body2" color="textSecondary">
            {FORMAT_HINTS[kind]}
          </Typography>
        </Box>
        <Button variant="outlined" onClick={open}>
          Choose {subject}
        </Button>
      </Stack>
      {tasks.map((task) => (
        <UploadTaskRow key={task.id} task={task} onRemove={() => removeTask(task)} />
      ))}
    </Stack>
  );
}
