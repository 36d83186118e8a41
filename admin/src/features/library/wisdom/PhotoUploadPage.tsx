import { Stack } from '@mui/material';
import { wisdomItemSchema } from '@stillpond/contract/records/content';
import { PUBLISH_NOW, publishingInputShape } from '@stillpond/contract/routes/admin/publishing';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { z } from 'zod';

import { getMediaUrl } from '../../../api/getMediaUrl';
import { PublishingCard } from '../../../components/form/PublishingCard';
import { Thumbnail } from '../../../components/list/Thumbnail';
import { BatchUploadPage } from '../../uploads/BatchUploadPage';
import { PHOTO_DESCRIPTION_PROPS } from './WisdomFields';

const itemSchema = wisdomItemSchema.pick({ type: true, imageKey: true, text: true });
const sharedSchema = z.object(publishingInputShape);

export function PhotoUploadPage(): ReactElement {
  return (
    <BatchUploadPage
      kind="image"
      itemName="photo"
      subtitle="Each one becomes a wisdom item."
      listLabel="Wisdom"
      itemSchema={itemSchema}
      sharedSchema={sharedSchema}
      sharedDefaults={{ publishedAt: PUBLISH_NOW }}
      createItem={({ key }) => ({ type: 'photo', imageKey: key, text: null })}
      renderItem={({ key }, path) => (
        <Stack direction="row" spacing={2} sx={{ mb: 1 }}>
          <Thumbnail url={getMediaUrl(key)} size={96} />
          <TextInput source={`${path}.text`} {...PHOTO_DESCRIPTION_PROPS} />
        </Stack>
      )}
    >
      <PublishingCard />
    </BatchUploadPage>
  );
}
