import { Typography } from '@mui/material';
import type { Instant } from '@stillpond/contract/fields';
import { PUBLISH_NOW, type PublishStatus } from '@stillpond/contract/routes/admin/publishing';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useRecordContext } from 'react-admin';
import { useController } from 'react-hook-form';

import { formatInstant } from '../../utils/format';
import { SectionCard } from '../SectionCard';
import { ChipRadioGroup } from './ChipRadioGroup';
import { InstantInput } from './InstantInput';

const DEFAULT_SCHEDULE_HOUR = 7;

interface Publishing {
  publishedAt: Instant | null;
  status: PublishStatus;
}

/** Edits `publishedAt`. A create form's default value for it must be `PUBLISH_NOW` or null. */
export function PublishingCard(): ReactElement {
  const record = useRecordContext<Publishing>();
  const { field } = useController<Publishing, 'publishedAt'>({ name: 'publishedAt' });
  const [status, setStatus] = useState(record?.status ?? (field.value ? 'published' : 'draft'));
  const publishedSince = record?.status === 'published' ? record.publishedAt : null;

  function changeStatus(nextStatus: PublishStatus): void {
    setStatus(nextStatus);
    field.onChange(
      nextStatus === record?.status ? record.publishedAt : getInitialValue(nextStatus),
    );
  }

  return (
    <SectionCard title="Publishing">
      <ChipRadioGroup
        label="Publishing"
        options={{
          draft: 'Draft',
          scheduled: 'Schedule',
          published: publishedSince ? 'Published' : 'Publish now',
        }}
        value={status}
        onChange={changeStatus}
      />
      {status === 'scheduled' ? (
        <InstantInput
          source="publishedAt"
          label="Appears in the app on"
          helperText="In this computer’s time zone."
          sx={{ maxWidth: 280, mt: 1 }}
        />
      ) : (
        <Typography variant="body2" color="textSecondary">
          {describeVisibility(status, publishedSince)}
        </Typography>
      )}
    </SectionCard>
  );
}

function getInitialValue(status: PublishStatus): string | null {
  if (status === 'draft') {
    return null;
  }
  if (status === 'published') {
    return PUBLISH_NOW;
  }
  return dayjs().add(1, 'day').hour(DEFAULT_SCHEDULE_HOUR).startOf('hour').toISOString();
}

function describeVisibility(status: PublishStatus, publishedSince: Instant | null): string {
  if (status === 'draft') {
    return 'Only facilitators can see a draft.';
  }
  return publishedSince
    ? `In the app since ${formatInstant(publishedSince)}.`
    : 'It will appear in the app straight away.';
}
