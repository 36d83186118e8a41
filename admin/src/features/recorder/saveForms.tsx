import { Stack, Typography } from '@mui/material';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import { type AdminTrack, trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import type { ReactElement, ReactNode } from 'react';
import { BooleanInput, TextInput } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode, UserFacingError } from '../../api/ApiError';
import { queryClient } from '../../api/queryClient';
import { sendRequest } from '../../api/sendRequest';
import { FieldRow } from '../../components/form/FieldRow';
import { SchemaForm } from '../../components/form/SchemaForm';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SubmitError } from '../../components/form/SubmitError';
import { UnsavedWorkGuard } from '../../components/form/UnsavedWorkGuard';
import { useHasUnsavedChanges } from '../../components/form/useHasUnsavedChanges';
import { CoursesInput } from '../library/courses/courseInputs';
import { KindInputs } from '../library/tracks/KindInputs';
import { suggestCover } from '../library/tracks/suggestCover';

export type SaveTrack = (recording: Pick<AdminTrack, 'audioKey' | 'script'>) => Promise<AdminTrack>;

interface SaveFormProps {
  /** Uploads the recording, and then calls `saveTrack`. */
  onSubmit: (saveTrack: SaveTrack) => Promise<void>;
}

const emptySchema = z.object({});
const newTrackSchema = trackRoutes.create.body
  .pick({ title: true, kind: true, topic: true, courseIds: true })
  .extend({ isDraft: z.boolean() });

export function NewTrackForm({ onSubmit }: SaveFormProps): ReactElement {
  function createTrack({ isDraft, ...values }: z.output<typeof newTrackSchema>): Promise<void> {
    const fields = {
      ...values,
      cover: suggestCover(values),
      publishedAt: isDraft ? null : PUBLISH_NOW,
    };
    return onSubmit((recording) =>
      sendRequest(trackRoutes.create, { body: { ...fields, ...recording } }),
    );
  }

  return (
    <SchemaForm
      schema={newTrackSchema}
      defaultValues={{ kind: 'meditation', courseIds: [], isDraft: false }}
      onSubmit={createTrack}
    >
      <SaveFormLayout submitLabel="Save the track">
        <FieldRow>
          <TextInput source="title" label="Title" />
          <KindInputs />
        </FieldRow>
        <CoursesInput />
        <BooleanInput source="isDraft" label="Keep it as a draft for now" helperText={false} />
      </SaveFormLayout>
    </SchemaForm>
  );
}

export function ReplaceAudioForm({
  track,
  onSubmit,
}: SaveFormProps & { track: AdminTrack }): ReactElement {
  const updateTrack: SaveTrack = async (recording) => {
    const { id, version } = track;
    try {
      return await sendRequest(trackRoutes.update, {
        params: { id },
        body: { ...recording, version },
      });
    } catch (error) {
      if (!hasErrorCode(error, 'edit_conflict')) {
        throw error;
      }
      await queryClient.invalidateQueries({ queryKey: [trackRoutes.get.path] });
      throw new UserFacingError(
        'Someone else has just changed this track. Please look over the script, then save again.',
        { cause: error },
      );
    }
  };

  return (
    <SchemaForm schema={emptySchema} onSubmit={() => onSubmit(updateTrack)}>
      <SaveFormLayout submitLabel="Use this recording">
        <Typography>
          It replaces the track’s recording in the app, and these words become its transcript.
        </Typography>
      </SaveFormLayout>
    </SchemaForm>
  );
}

function SaveFormLayout({
  submitLabel,
  children,
}: {
  submitLabel: string;
  children: ReactNode;
}): ReactElement {
  const { isSubmitting } = useFormState();
  const hasUnsavedChanges = useHasUnsavedChanges();
  return (
    <Stack spacing={1} sx={{ mt: 1.5 }}>
      {children}
      <SubmitError />
      <Stack direction="row" sx={{ justifyContent: 'end' }}>
        <SubmitButton label={submitLabel} />
      </Stack>
      {(isSubmitting || hasUnsavedChanges) && <UnsavedWorkGuard />}
    </Stack>
  );
}
