import { FormHelperText, Stack } from '@mui/material';
import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { DateInput, TextInput } from 'react-admin';
import { useController, useWatch } from 'react-hook-form';

import { ChipInput } from '../../../components/form/ChipInput';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { SectionCard } from '../../../components/SectionCard';
import { UploadArea } from '../../uploads/UploadArea';
import { WisdomPreview } from './WisdomPreview';

export const TYPE_LABELS: Record<WisdomItem['type'], string> = {
  quote: 'Quote',
  poem: 'Poem',
  photo: 'Photo',
};

export const PHOTO_DESCRIPTION_PROPS = {
  label: 'Description',
  helperText: 'Say what it shows, for people who use a screen reader.',
};

export function WisdomFields(): ReactElement {
  const type = useWatch<WisdomItem, 'type'>({ name: 'type' });
  return (
    <>
      <SectionCard>
        <Stack direction="row" spacing={3} sx={{ flexWrap: 'wrap', justifyContent: 'center' }}>
          <Stack spacing={1} sx={{ flex: '1 1 340px' }}>
            <ChipInput source="type" label="Kind" options={TYPE_LABELS} />
            {type === 'photo' && <PhotoInput />}
            <TextInput
              source="text"
              label="Words"
              multiline
              minRows={type === 'poem' ? 8 : 3}
              {...(type === 'photo' && PHOTO_DESCRIPTION_PROPS)}
            />
            <TextInput
              source="attribution"
              label="By (optional)"
              helperText="Please share only what you have the right to."
            />
            <DateInput
              source="showOn"
              label="Show on (optional)"
              helperText="With no date, it takes its turn among the others."
            />
          </Stack>
          <WisdomPreview />
        </Stack>
      </SectionCard>
      <PublishingCard />
    </>
  );
}

function PhotoInput(): ReactElement {
  const { field, fieldState } = useController<WisdomItem, 'imageKey'>({ name: 'imageKey' });
  return (
    <div>
      <UploadArea
        kind="image"
        subject={field.value ? 'another' : 'a photo'}
        onUploaded={({ key }) => field.onChange(key)}
      />
      <FormHelperText error>{fieldState.error?.message ?? ' '}</FormHelperText>
    </div>
  );
}
